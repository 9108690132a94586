export class PuzzleStore {}
