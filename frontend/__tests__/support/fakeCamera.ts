const uri = 'file:///cache/ImageManipulator/letter.jpg';

export const FAKE_PHOTO = { uri, file: { uri, name: 'letter.jpg', type: 'image/jpeg' } };

export const createFakeCamera = () => ({
  capturePhoto: jest.fn().mockResolvedValue({ status: 'captured', photo: FAKE_PHOTO }),
  deletePhoto: jest.fn(),
});
