export {createPickedFile} from './pickedFile';
export {createFakeServices, type FakeServices} from './services';
export {FakeStorage} from './storage';
