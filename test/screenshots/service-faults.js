// Runs in the page. A method named subscribe… takes `onError` last and returns its unsubscribe.
function replaceMethod({ methodPath, errorCode }) {
  const [serviceName, methodName] = methodPath.split('.');
  const error = { code: errorCode, details: {} };

  function subscribeWithFault(...parameters) {
    if (errorCode) parameters.at(-1)(error);
    return () => {};
  }
  const requestWithFault = () => (errorCode ? Promise.reject(error) : new Promise(() => {}));

  const service = globalThis.devServices[serviceName];
  const originalMethod = service[methodName];
  service[methodName] = methodName.startsWith('subscribe') ? subscribeWithFault : requestWithFault;
  return {
    restoreMethod() {
      service[methodName] = originalMethod;
    },
  };
}

async function injectFault(page, methodPath, errorCode) {
  const handle = await page.evaluateHandle(replaceMethod, { methodPath, errorCode });
  return () => handle.evaluate((fault) => fault.restoreMethod());
}

/** Makes a method such as 'reports.fetchPage' never answer. Returns the function that undoes it. */
export function stallService(page, methodPath) {
  return injectFault(page, methodPath, null);
}

/** Makes a service method fail with `errorCode`. Returns the function that undoes it. */
export function failService(page, methodPath, errorCode = 'server_error') {
  return injectFault(page, methodPath, errorCode);
}
