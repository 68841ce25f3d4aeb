export const TENANT = {
  birthDate: '1996-05-14',
  residenceStatus: 'french',
  hasPartner: false,
  children: [],
  housingStatus: 'tenant',
  isSharedHousing: false,
  monthlyRent: 550,
  postcode: '69007',
  employment: 'employed',
  monthlyNetIncome: 1100,
  situations: [],
  receivedBenefits: [],
};

export const SINGLE_PARENT = {
  ...TENANT,
  birthDate: '1989-03-02',
  children: [
    { birthMonth: '2014-07', custody: 'full' },
    { birthMonth: '2019-02', custody: 'full' },
  ],
  monthlyRent: 640,
  monthlyNetIncome: 900,
  monthlyChildSupport: 0,
};

export const CONTACT = {
  birthName: 'Nguyễn-Łukasz d’Œuf',
  firstNames: 'Zoé',
  addressLine: '12 rue des Lilas',
  city: 'Lyon',
};

/** The `stores` option of `openApp` for a user who has finished the questionnaire. */
export const createProfileStores = profile => ({
  profile: { profile, skippedFields: [], isQuestionnaireCompleted: true },
});
