const JOBSEEKER = { employment: 'jobseeker', hasWorkedFiveOfLastTenYears: false };
const WORKING_COUPLE = { hasPartner: true, partnerEmployment: 'employed' };

/** Scenario profiles, by French label, on which editors preview the effect of a change. */
export const SAMPLE_HOUSEHOLDS: Record<string, Record<string, unknown>> = {
  'Personne seule sans revenu, locataire': { employment: 'inactive', monthlyNetIncome: 0 },
  'Salarié seul à 1 100 €, locataire': { monthlyNetIncome: 1100, monthlyRent: 550 },
  'Chômeur indemnisé à 900 €, locataire à Paris': {
    ...JOBSEEKER,
    monthlyNetIncome: 900,
    postcode: '75011',
    monthlyRent: 700,
  },
  'Chômeur en fin de droits, hébergé': {
    ...JOBSEEKER,
    hasWorkedFiveOfLastTenYears: true,
    monthlyNetIncome: 0,
    housingStatus: 'hosted',
  },
  'Étudiant en colocation': {
    birthDate: '2006-03-10',
    employment: 'student',
    monthlyNetIncome: 0,
    isSharedHousing: true,
    monthlyRent: 380,
    parentsAnnualIncome: 24_000,
    dependentSiblingCount: 1,
    studentSiblingCount: 0,
    studyDistanceKm: 120,
  },
  'Parent isolé sans revenu, un bébé': { ...JOBSEEKER, monthlyNetIncome: 0, childrenAges: [1] },
  'Parent isolé à 1 200 €, deux enfants': { monthlyNetIncome: 1200, childrenAges: [7, 12] },
  'Couple à un salaire, trois enfants, en zone rurale': {
    hasPartner: true,
    childrenAges: [5, 13, 16],
    postcode: '23000',
  },
  'Couple à deux salaires, propriétaire, attendant un deuxième enfant': {
    ...WORKING_COUPLE,
    partnerIncome: 1500,
    housingStatus: 'owner',
    childrenAges: [2],
    situations: ['pregnancy'],
    isPregnant: true,
  },
  'Adulte handicapé sans emploi, locataire': {
    employment: 'inactive',
    monthlyNetIncome: 0,
    situations: ['disability'],
    disabilityLevel: 'at_least_80',
  },
  'Retraité seul à 700 €, locataire': {
    birthDate: '1955-02-01',
    employment: 'retired',
    monthlyNetIncome: 700,
  },
};
