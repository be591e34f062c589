// The rejection of a service call. docs/billing-and-ads.md lists the billing and ad codes.
export class ServiceError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}
