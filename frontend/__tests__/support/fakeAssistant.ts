export const NO_SHEET = { answer: null, candidateIds: [], letter: null };
export const ANSWER = { ...NO_SHEET, answer: { text: 'Voici la règle.', sourceIds: ['rsa'] } };
export const CANDIDATES = { ...NO_SHEET, candidateIds: ['rsa', 'activity_bonus'] };
export const LETTER = {
  sender: 'caf',
  amount: 412.5,
  deadline: '2027-02-05',
  isSuspectedScam: false,
};

/** Gives `firstReplies` to successive new topics, and an answer to every other message. */
export const createFakeAssistant = (...firstReplies) => ({
  createTopic: jest.fn(async () => {
    const reply = firstReplies.shift() ?? ANSWER;
    return { reply, isCreated: reply.answer !== null };
  }),
  createMessage: jest.fn(async () => ANSWER),
  deleteTopics: jest.fn(async () => {}),
});

/** Keeps the local counter in use, as when the server is unreachable. */
export const UNREACHABLE_ENTITLEMENTS = {
  fetchEntitlement: () => Promise.reject(new Error('the server is unreachable')),
};
