import { ServiceError } from './ServiceError';

// Rejects with the code 'timeout' unless promise settles within timeoutMs. The work behind promise
// continues.
export function rejectAfterTimeout(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new ServiceError('timeout', `promise did not settle within ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}
