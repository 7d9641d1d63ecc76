/** Something that will not be done. Its message fits a toast, and its detail gives a longer cause. */
export class Refusal extends Error {
  readonly detail: string | null;

  constructor(message: string, detail: string | null = null) {
    super(message);
    this.detail = detail;
  }
}
