export class FakeMapService {}
