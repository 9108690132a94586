export class TipsStore {
  async load() {}

  subscribeToPurchases() {
    return () => {}
  }
}
