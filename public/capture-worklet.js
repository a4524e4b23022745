/** Also the most that a closed tab can lose. */
const BLOCK_SECONDS = 0.1;
const FULL_SCALE = 32768;

/**
 * Turns mono input into 16-bit blocks. The page first sends the port to post them to, then null to
 * finish, which is passed on after the last samples.
 */
class Capture extends AudioWorkletProcessor {
  block = new Int16Array(Math.round(sampleRate * BLOCK_SECONDS));
  filled = 0;
  destination = null;

  constructor() {
    super();
    this.port.onmessage = ({ data: destination }) => {
      if (!destination) {
        this.send();
        this.destination?.postMessage(null);
      }
      this.destination = destination;
    };
  }

  send() {
    if (this.filled > 0) this.destination.postMessage(this.block.slice(0, this.filled));
    this.filled = 0;
  }

  process([[input]]) {
    if (!input || !this.destination) return true;
    for (let i = 0; i < input.length; i++) {
      const sample = Math.round(input[i] * FULL_SCALE);
      this.block[this.filled++] = Math.max(-FULL_SCALE, Math.min(FULL_SCALE - 1, sample));
      if (this.filled === this.block.length) this.send();
    }
    return true;
  }
}

registerProcessor('capture', Capture);
