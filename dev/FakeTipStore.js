export class FakeTipStore {
  static SCENARIOS = ['purchased']

  scenario = 'purchased'
}
