/** ssh2 subclasses the `Agent` of `http` and of `https` at load. The app creates neither. */
export class Agent {}
