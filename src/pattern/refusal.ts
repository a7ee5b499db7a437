/** An input or request that the app turns down. Its message is written for the user and shown as it is. */
export class Refusal extends Error {
  override name = 'Refusal';
}
