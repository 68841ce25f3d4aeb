import type { Regime } from './notice';

interface RegimeWording {
  benefit: string;
  agency: string;
  /** Completes « délivrée par … ». */
  creditor: string;
  appealBody: string;
  remissionBody: string;
  appealName: string;
  appealBasis?: string;
  /** Replaces `appealBasis` against a notice of overpayment. */
  overpaymentAppealBasis?: string;
  remissionBasis?: string;
  /** The article under which an appeal or a request for remission suspends the recovery. */
  suspensionBasis?: string;
  oppositionBasis?: string;
}

const citeSocialSecurityCode = (article: string): string =>
  `l’article ${article} du code de la sécurité sociale`;

const citeSocialActionCode = (article: string): string =>
  `l’article ${article} du code de l’action sociale et des familles`;

const citeHousingCode = (article: string): string =>
  `l’article ${article} du code de la construction et de l’habitation`;

const citeLabourCode = (article: string): string => `l’article ${article} du code du travail`;

const FUND_COMMISSION = 'Commission de recours amiable de la Caf';
const FUND_WORDING = {
  agency: 'Caisse d’allocations familiales',
  creditor: 'ma caisse (Caf ou MSA)',
  appealBody: FUND_COMMISSION,
  remissionBody: FUND_COMMISSION,
  appealName: 'recours amiable',
  oppositionBasis: citeSocialSecurityCode('R. 133-3'),
};

/** Recipients follow service-public.fr sheets F19778, F2882, F31592 and F12214, or the cited article. */
export const REGIME_WORDING: Record<Regime, RegimeWording> = {
  rsa: {
    ...FUND_WORDING,
    benefit: 'mon revenu de solidarité active',
    appealBody: 'Président du conseil départemental',
    appealName: 'recours administratif préalable',
    appealBasis: citeSocialActionCode('L. 262-47'),
    remissionBasis: citeSocialActionCode('L. 262-46'),
    suspensionBasis: citeSocialActionCode('L. 262-46'),
  },
  housing_aid: {
    ...FUND_WORDING,
    benefit: 'mon aide au logement',
    remissionBody: 'Direction de la Caf',
    appealName: 'recours administratif préalable',
    appealBasis: citeHousingCode('R. 825-1'),
    remissionBasis: citeHousingCode('R. 825-3'),
  },
  activity_bonus: {
    ...FUND_WORDING,
    benefit: 'ma prime d’activité',
    appealBasis: citeSocialSecurityCode('L. 845-2'),
    remissionBasis: citeSocialSecurityCode('L. 845-3'),
    suspensionBasis: citeSocialSecurityCode('L. 845-3'),
  },
  family: {
    ...FUND_WORDING,
    benefit: 'mes prestations',
    appealBasis: citeSocialSecurityCode('R. 142-1'),
    remissionBasis: citeSocialSecurityCode('L. 553-2'),
  },
  cpam: {
    benefit: 'mes prestations d’assurance maladie',
    agency: 'Caisse primaire d’assurance maladie',
    creditor: 'la caisse primaire d’assurance maladie',
    appealBody: 'Commission de recours amiable de la CPAM',
    remissionBody: 'Commission de recours amiable de la CPAM',
    appealName: 'recours amiable',
    appealBasis: citeSocialSecurityCode('R. 142-1'),
    remissionBasis: citeSocialSecurityCode('L. 256-4'),
    oppositionBasis: citeSocialSecurityCode('R. 133-3'),
  },
  france_travail: {
    benefit: 'mes droits auprès de France Travail',
    agency: 'Agence France Travail',
    creditor: 'France Travail',
    appealBody: 'Direction de l’agence France Travail',
    remissionBody: 'Agence France Travail',
    appealName: 'recours gracieux',
    overpaymentAppealBasis: citeLabourCode('R. 5426-19'),
    remissionBasis: citeLabourCode('L. 5426-8-3'),
    oppositionBasis: citeLabourCode('R. 5426-22'),
  },
  crous: {
    benefit: 'ma bourse sur critères sociaux',
    agency: 'Crous, service des bourses',
    creditor: 'le Crous',
    appealBody: 'Recteur d’académie',
    remissionBody: 'Crous, service des bourses',
    appealName: 'recours gracieux',
  },
};
