export class CombineStore {}
