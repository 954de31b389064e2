import type { Page } from '@playwright/test';

function intercept(pattern: RegExp) {
  const { postMessage } = Worker.prototype;
  let outcome: string | undefined;
  addEventListener('disk', event => (outcome = (event as CustomEvent<string>).detail));
  Worker.prototype.postMessage = function (message) {
    const send = () => {
      if (outcome === 'fail') {
        message.argumentList[0].value = 'SELECT * FROM unreadable';
      }
      postMessage.call(this, message);
    };
    if (!pattern.test(JSON.stringify(message))) {
      postMessage.call(this, message);
    } else if (outcome) {
      send();
    } else {
      addEventListener('disk', send, { once: true });
    }
  };
  addEventListener('disk', function mend() {
    if (outcome === 'release') {
      Worker.prototype.postMessage = postMessage;
      removeEventListener('disk', mend);
    }
  });
}

/** SQL that matches waits on its way to the database, until it is let through or made to fail. */
export async function holdSql(page: Page, pattern: RegExp, from: 'now' | 'launch' = 'now') {
  await (from === 'now'
    ? page.evaluate(intercept, pattern)
    : page.addInitScript(`(${intercept})(${pattern})`));
  const end = (detail: string) => () =>
    page.evaluate(outcome => dispatchEvent(new CustomEvent('disk', { detail: outcome })), detail);
  return { release: end('release'), fail: end('fail') };
}
