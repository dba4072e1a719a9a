// Imported before dev/environment.js. Tests, screenshots and benchmarks fill or erase their project,
// so by default they stay off the ports of `npm run dev`.
process.env.PATHCHITRA_BASE_PORT ??= '9110';
