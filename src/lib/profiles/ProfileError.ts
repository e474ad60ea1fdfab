import { ConnError, type ConnErrorCode } from '../errors';

/** A login failure whose cause is on this device, so that the usual advice for its `code` does not apply. */
export class ProfileError extends ConnError {
  readonly advice: string;

  constructor(code: ConnErrorCode, message: string, detail: string, advice: string) {
    super(code, message, detail);
    this.advice = advice;
  }
}
