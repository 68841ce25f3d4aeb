"""Detects the signs of a message that impersonates an agency or a bank."""

import re

from apps.assistant.letters.cues import Cues, score_cues

MIN_SCAM_SCORE = 4
UNOFFICIAL_LINK_WEIGHT = 1
IMPERSONATION_WEIGHT = 2
LOOKALIKE_DOMAIN_WEIGHT = 3
OPENING_LENGTH = 200

_OFFICIAL_DOMAIN = re.compile(
    r"(^|\.)(gouv|caf|cnaf|cnafmail|ameli|assurance-maladie|francetravail|pole-emploi|msa|"
    r"lescrous|crous-[a-z-]+|service-public|urssaf|lassuranceretraite|info-retraite|"
    r"actionlogement|visale|banque-france|laposte)\.fr$"
)
_DOMAIN = re.compile(
    r"(?<![\w.-])(?:[a-z0-9][a-z0-9-]*\.)+"
    r"(?:fr|com|net|org|info|eu|co|io|ly|me|cc|app|xyz|top|site|online|live|click|link|help|"
    r"shop|biz|pro|ru|example|test|invalid)\b(?![@.-]\w)"
)
_RECIPIENT_ADDRESS = re.compile(r"\b(a|pour|destinataire|courriel|e-?mail) ?:[^@:]{0,60}@\S+")
_AGENCY = (
    r"\bcaf\b|ameli(?![eo])|vitale|assurance.?maladie|\bcpam\b|france.?travail|pole.?emploi|crous|"
    r"\bcpf\b|compte.?(personnel de )?formation|cheque.?energie|impots|gouv|antai|prime.?renov"
)
_PHISHING_KEYWORDS = (
    r"\baides?\b|allocation|\bprimes?\b|rembours|versement|mes-?droits|verif|securi|renouvel"
)
_SECRET = (
    r"(numeros?|coordonnees|informations|donnees|photo) de (votre |la )?carte( bancaire| bleue)|"
    r"(copie|recto|verso)[^.]{0,25}carte (bancaire|bleue)|"
    r"numero de (votre )?carte\b(?! vitale)|cryptogramme|mot de passe|vos identifiants|"
    r"code (secret|confidentiel|recu|de (securite|validation|confirmation))"
)
_REQUEST = (
    r"\b(confirm|saisi|renseign|communiqu|indiqu|entre[rz]|envoy|transmet|fourni|donne[rz]|"
    r"verifi|valide[rz]|retourne[rz]|joign)"
)

_SIGNS: Cues = {
    rf"{_REQUEST}[^.]{{0,80}}({_SECRET})": 3,
    rf"({_REQUEST}|met\w+ a jour)[^.]{{0,40}}((donnees|informations) bancaires|votre carte b)": 2,
    r"transcash|neosurf|\bpcs\b|western union|carte cadeau|bitcoin|mandat cash": 4,
    r"bit\.ly|tinyurl|cutt\.ly|\bt\.co/|wa\.me|is\.gd|rb\.gy": 2,
    r"\b08 ?9\d( ?\d){6}": 3,
    # An agency does not send text messages from a mobile number.
    r"^.{0,30}(\+33 ?|\b0)[67]( ?\d\d){4}": 1,
    r"(avec|munissez-vous de|munie? de) votre carte (bancaire|bleue)": 1,
    r"cliqu|(ce|le) lien|lien (ci-dessous|suivant|securise)|\bici ?:": 1,
    r"(sous|dans les|plus que|valable) (24|48|72) ?h|ce soir|avant minuit|"
    r"immediatement|urgent|\bvite\b|dernier (avis|rappel)": 1,
    r"expir|(compte|carte|acces|droits)[^.]{0,25}(bloque|desactive|restreint|perdus)": 1,
    r"(rembours|versement|prime|colis|virement)[^.]{0,45}(en attente|vous attend|disponible)": 1,
    r"(eligible|admissible) a|felicitations|ete selectionne|avez gagne|reclamez|(pas|non) reclame|"
    r"nouvelle carte vitale": 1,
    r"frais (de (dossier|livraison|port|deblocage|reexpedition)|d.(envoi|expedition))": 1,
    r"debloquer|compte securise|cher\(e\)|cher (client|allocataire|assure|usager|beneficiaire)": 1,
}
# Genuine letters warn against the same requests.
_WARNING = re.compile(r"\bjamais\b|ne (communiquez|donnez|cliquez) pas|mefiez|en aucun cas")


def detect_scam(sentences: list[str]) -> bool:
    text = " ".join(sentence for sentence in sentences if not _WARNING.search(sentence))
    return score_cues(_SIGNS, text) + _score_links(text) >= MIN_SCAM_SCORE


def _score_links(text: str) -> int:
    found_domains = _DOMAIN.findall(_RECIPIENT_ADDRESS.sub("", text))
    domains = [domain for domain in found_domains if not _OFFICIAL_DOMAIN.search(domain)]
    if not domains:
        return 0
    if any(re.search(f"{_AGENCY}|{_PHISHING_KEYWORDS}", domain) for domain in domains):
        return UNOFFICIAL_LINK_WEIGHT + LOOKALIKE_DOMAIN_WEIGHT
    claims_to_be_agency = re.search(_AGENCY, text[:OPENING_LENGTH]) is not None
    return UNOFFICIAL_LINK_WEIGHT + IMPERSONATION_WEIGHT * claims_to_be_agency
