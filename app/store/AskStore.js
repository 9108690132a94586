export class AskStore {
  async load() {}
}
