import { composeLetter } from '../letters/composeLetter';
import { EMPTY_LETTER_DRAFT, type LetterContent } from '../letters/letter';
import type { Profile } from '../profile/registry';
import { getActiveProfile } from '../profile/resolveAnswers';
import { formatDate } from '../text/formatDate';
import { formatEuros, formatExactEuros } from '../text/formatNumber';
import { parseAmount } from '../text/parseAmount';
import type { AgencyCase, NoticeKind, Regime, Reply, ReplyKind } from './notice';

interface RegimeWording {
  benefit: string;
  agency: string;
  appealBody: string;
  remissionBody: string;
  appealName: string;
  appealBasis?: string;
  remissionBasis?: string;
}

const FUND_COMMISSION = 'Commission de recours amiable de la Caf';
const FUND_WORDING = {
  agency: 'Caisse d’allocations familiales',
  appealBody: FUND_COMMISSION,
  remissionBody: FUND_COMMISSION,
  appealName: 'recours amiable',
};

const citeSocialSecurityCode = (article: string): string =>
  `l’article ${article} du code de la sécurité sociale`;

/** Recipients follow service-public.fr sheets F19778, F12006, F2882, F31592 and F12214. */
const WORDING: Record<Regime, RegimeWording> = {
  rsa: {
    ...FUND_WORDING,
    benefit: 'mon revenu de solidarité active',
    appealBody: 'Président du conseil départemental',
    appealName: 'recours administratif préalable',
  },
  housing_aid: {
    ...FUND_WORDING,
    benefit: 'mon aide au logement',
    appealBody: FUND_WORDING.agency,
    appealName: 'recours administratif préalable',
  },
  activity_bonus: {
    ...FUND_WORDING,
    benefit: 'ma prime d’activité',
    appealBasis: citeSocialSecurityCode('L. 845-2'),
    remissionBasis: citeSocialSecurityCode('L. 845-3'),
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
    appealBody: 'Commission de recours amiable de la CPAM',
    remissionBody: 'Commission de recours amiable de la CPAM',
    appealName: 'recours amiable',
    appealBasis: citeSocialSecurityCode('R. 142-1'),
    remissionBasis: citeSocialSecurityCode('L. 256-4'),
  },
  france_travail: {
    benefit: 'mes droits auprès de France Travail',
    agency: 'Agence France Travail',
    appealBody: 'Direction de l’agence France Travail',
    remissionBody: 'Agence France Travail',
    appealName: 'recours gracieux',
    remissionBasis: 'l’article L. 5426-8-3 du code du travail',
  },
  crous: {
    benefit: 'ma bourse sur critères sociaux',
    agency: 'Crous, service des bourses',
    appealBody: 'Recteur d’académie',
    remissionBody: 'Crous, service des bourses',
    appealName: 'recours gracieux',
  },
};

const NOTICE_NAMES: Record<NoticeKind, string> = {
  overpayment: 'notification de trop-perçu',
  decision: 'décision',
  formal_notice: 'mise en demeure',
  enforcement_order: 'contrainte',
};

const readPositiveAmount = (text: string): number | null => {
  const amount = parseAmount(text);
  return amount.isValid && amount.value > 0 ? amount.value : null;
};

/** Returns null until both the debt and the monthly payment are valid amounts. */
export const planInstalments = ({ amountText, monthlyPaymentText }: AgencyCase) => {
  const debtCents = Math.round((readPositiveAmount(amountText) ?? 0) * 100);
  const paymentCents = Math.round((readPositiveAmount(monthlyPaymentText) ?? 0) * 100);
  if (debtCents === 0 || paymentCents === 0) return null;

  const count = Math.ceil(debtCents / paymentCents);
  return {
    count,
    payment: paymentCents / 100,
    lastPayment: (debtCents - (count - 1) * paymentCents) / 100,
  };
};

/** Returns the stored reply of `kind`, or a new one addressed to the body that decides on it. */
export const getReply = ({ notice, replies }: AgencyCase, kind: ReplyKind): Reply => {
  const { agency, appealBody, remissionBody } = WORDING[notice.regime];
  const name = {
    appeal: appealBody,
    remission: remissionBody,
    instalments: agency,
    opposition: 'Greffe du tribunal',
  }[kind];
  return (
    replies[kind] ?? {
      draft: { ...EMPTY_LETTER_DRAFT, recipient: { name, address: '' } },
      reason: '',
    }
  );
};

const describeNotice = ({ notice, amountText }: AgencyCase): string => {
  const amount = notice.kind === 'decision' ? null : readPositiveAmount(amountText);
  const receipt = `J’ai reçu le ${formatDate(notice.receivedDate)} une ${NOTICE_NAMES[notice.kind]} concernant ${WORDING[notice.regime].benefit}.`;
  return amount === null ? receipt : `${receipt} Elle porte sur ${formatExactEuros(amount)}.`;
};

const describeBudget = (profile: Profile): string => {
  const { monthlyNetIncome, partnerIncome, monthlyRent, children } = getActiveProfile(profile);
  const lines = [
    monthlyNetIncome !== null && `– mon revenu net mensuel : ${formatEuros(monthlyNetIncome)}`,
    partnerIncome !== null &&
      `– revenu net mensuel de mon conjoint : ${formatEuros(partnerIncome)}`,
    monthlyRent !== null && `– loyer hors charges : ${formatEuros(monthlyRent)}`,
    children?.length && `– enfants à charge : ${children.length}`,
  ].filter(Boolean);
  return lines.length === 0 ? '' : ['Voici ma situation :', ...lines].join('\n');
};

const describeInstalments = (agencyCase: AgencyCase): string => {
  const plan = planInstalments(agencyCase);
  if (plan === null || plan.count === 1) {
    const payment = readPositiveAmount(agencyCase.monthlyPaymentText);
    return plan === null && payment !== null
      ? `Je vous propose de verser ${formatExactEuros(payment)} par mois.`
      : 'Je vous demande un échéancier adapté à mes ressources.';
  }
  const remainder =
    plan.lastPayment === plan.payment
      ? ''
      : `, la dernière étant ramenée à ${formatExactEuros(plan.lastPayment)}`;
  return `Je vous propose ${plan.count} mensualités de ${formatExactEuros(plan.payment)}${remainder}.`;
};

const formatBasis = (basis?: string): string => (basis ? `, en application de ${basis}` : '');

export const writeReply = (
  agencyCase: AgencyCase,
  kind: ReplyKind,
  profile: Profile
): LetterContent => {
  const { notice } = agencyCase;
  const { appealName, appealBasis, remissionBasis } = WORDING[notice.regime];
  const noticeName = NOTICE_NAMES[notice.kind];
  const opening = describeNotice(agencyCase);
  const reason = getReply(agencyCase, kind).reason.trim();
  const enclosures = `Vous trouverez ci-joint une copie de cette ${noticeName} et mes justificatifs.`;

  switch (kind) {
    case 'appeal':
      return composeLetter(`${appealName} contre une ${noticeName}`, [
        `${opening} Je la conteste et forme un ${appealName}${formatBasis(appealBasis)}.`,
        reason,
        'Je vous demande de réexaminer mon dossier et de me communiquer le détail des éléments retenus.',
        notice.kind === 'decision'
          ? 'Je vous demande de rétablir mes droits et de me verser les sommes dues.'
          : 'Je vous demande d’annuler cette dette et de suspendre toute retenue pendant l’examen de mon recours. À défaut, et sans reconnaître la dette, j’en sollicite la remise.',
        enclosures,
      ]);
    case 'remission':
      return composeLetter('demande de remise de dette', [
        `${opening} Mes ressources ne me permettent pas de rembourser cette dette.`,
        describeBudget(profile),
        reason,
        `Étant de bonne foi, je sollicite une remise totale ou, à défaut, partielle${formatBasis(remissionBasis)}. Je vous demande de suspendre les retenues pendant l’examen de ma demande.`,
        enclosures,
      ]);
    case 'instalments':
      return composeLetter('demande de paiement en plusieurs fois', [
        `${opening} Je ne peux pas régler cette dette en une fois.`,
        describeBudget(profile),
        `${describeInstalments(agencyCase)} Je vous remercie de me confirmer votre accord par écrit et de suspendre le recouvrement d’ici là.`,
        reason,
        enclosures,
      ]);
    case 'opposition':
      return composeLetter('opposition à contrainte', [
        `${opening} Je forme opposition à cette contrainte, dont je conteste le bien-fondé et le montant.`,
        reason,
        'Je demande au tribunal de l’annuler, et à l’organisme de justifier le calcul des sommes réclamées.',
        enclosures,
      ]);
  }
};
