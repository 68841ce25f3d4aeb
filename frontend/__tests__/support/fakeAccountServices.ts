import { INITIAL_ENTITLEMENT } from '../../src/domain/quota/entitlement';

export const FREE_ENTITLEMENT = { ...INITIAL_ENTITLEMENT, monthKey: '2027-01' };

/** A server that starts on `initialEntitlement` and accepts the receipts of the fake store. */
export const createFakeEntitlements = (initialEntitlement = FREE_ENTITLEMENT) => {
  let entitlement = initialEntitlement;
  return {
    fetchEntitlement: jest.fn(async () => entitlement),
    verifyReceipt: jest.fn(async ({ receipt }) => {
      const [, plan, , expiresAt] = receipt.split('|');
      entitlement = { ...entitlement, plan, expiresAt };
      return entitlement;
    }),
  };
};

export const createFakeUpdates = () => {
  const listeners = new Set();
  return {
    listeners,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: event => listeners.forEach(listener => listener(event)),
  };
};

export const createFakeAuth = (initialEmail = null) => {
  const listeners = new Set();
  const reportEmail = email => listeners.forEach(listener => listener(email));
  return {
    getEmail: async () => initialEmail,
    subscribeToEmail: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    requestCode: jest.fn(async () => {}),
    signIn: jest.fn(async ({ email }) => reportEmail(email)),
    signOut: jest.fn(async () => reportEmail(null)),
    deleteAccount: jest.fn(async () => reportEmail(null)),
  };
};
