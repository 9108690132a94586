export class PlanStore {
  async load() {}
}
