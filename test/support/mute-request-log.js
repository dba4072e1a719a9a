// Functions log each rejected request at the info level. Their logger keeps the `console.info`
// that it finds when it loads, so import this module first.
console.info = () => {};
