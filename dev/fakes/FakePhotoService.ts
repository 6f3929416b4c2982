export class FakePhotoService {}
