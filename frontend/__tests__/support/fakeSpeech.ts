export const createFakeSpeech = () => ({});
