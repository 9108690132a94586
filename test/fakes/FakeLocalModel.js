export class FakeLocalModel {
  static SCENARIOS = ['unavailable']

  scenario = 'unavailable'
}
