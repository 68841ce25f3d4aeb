import { convertToCents, convertToEuros } from '../claims/cents';
import { composeLetter } from '../letters/composeLetter';
import { EMPTY_LETTER_DRAFT, type LetterContent } from '../letters/letter';
import type { Profile } from '../profile/registry';
import { getActiveProfile } from '../profile/resolveAnswers';
import { formatDate } from '../text/formatDate';
import { formatEuros, formatExactEuros } from '../text/formatNumber';
import { parseAmount } from '../text/parseAmount';
import type { AgencyCase, NoticeKind, Reply, ReplyKind } from './notice';
import { REGIME_WORDING } from './regimeWording';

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
  const debtCents = convertToCents(readPositiveAmount(amountText) ?? 0);
  const paymentCents = convertToCents(readPositiveAmount(monthlyPaymentText) ?? 0);
  if (debtCents === 0 || paymentCents === 0) return null;

  const count = Math.ceil(debtCents / paymentCents);
  return {
    count,
    payment: convertToEuros(paymentCents),
    lastPayment: convertToEuros(debtCents - (count - 1) * paymentCents),
  };
};

/** Returns the stored reply of `kind`, or a new one addressed to the body that decides on it. */
export const getReply = ({ notice, replies }: AgencyCase, kind: ReplyKind): Reply => {
  const { agency, appealBody, remissionBody } = REGIME_WORDING[notice.regime];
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
  const receipt = `J’ai reçu le ${formatDate(notice.receivedDate)} une ${NOTICE_NAMES[notice.kind]} concernant ${REGIME_WORDING[notice.regime].benefit}.`;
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

const describeSuspension = (basis?: string): string =>
  basis ? `Ce courrier suspend le recouvrement${formatBasis(basis)}.` : '';

/** An opposition (R133-3, R5426-22) or an appeal must state its grounds; an edited body may hold them. */
export const isReasonMissing = ({ reason, draft }: Reply, kind: ReplyKind): boolean =>
  (kind === 'appeal' || kind === 'opposition') && reason.trim() === '' && draft.edit === null;

export const writeReply = (
  agencyCase: AgencyCase,
  kind: ReplyKind,
  profile: Profile
): LetterContent => {
  const { notice } = agencyCase;
  const wording = REGIME_WORDING[notice.regime];
  const { appealName, remissionBasis } = wording;
  const appealBasis =
    notice.kind === 'overpayment'
      ? (wording.overpaymentAppealBasis ?? wording.appealBasis)
      : wording.appealBasis;
  const suspension = notice.kind === 'decision' ? '' : describeSuspension(wording.suspensionBasis);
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
          ? 'Je vous demande de revenir sur cette décision et de me verser les sommes dues.'
          : 'Je vous demande d’annuler cette dette et de suspendre toute retenue pendant l’examen de mon recours. À défaut, et sans reconnaître la dette, j’en sollicite la remise.',
        suspension,
        enclosures,
      ]);
    case 'remission':
      return composeLetter('demande de remise de dette', [
        `${opening} Mes ressources ne me permettent pas de rembourser cette somme.`,
        describeBudget(profile),
        reason,
        `Étant de bonne foi, je sollicite une remise totale ou, à défaut, partielle${formatBasis(remissionBasis)}. Je vous demande de suspendre les retenues pendant l’examen de ma demande.`,
        suspension,
        'Je présente cette demande sans renoncer à mon droit de contester la somme réclamée.',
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
        `${opening} Je conteste le bien-fondé et le montant de cette contrainte, délivrée par ${wording.creditor}. J’y forme opposition${formatBasis(wording.oppositionBasis)}.`,
        reason,
        'Je demande au tribunal de l’annuler, et à l’organisme de justifier le calcul des sommes réclamées.',
        enclosures,
      ]);
  }
};
