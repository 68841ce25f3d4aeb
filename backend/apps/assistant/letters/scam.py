"""Detects the signs of a message that impersonates an agency or a bank."""

import re

from apps.assistant.letters.cues import Cues, score_cues

MIN_SCAM_SCORE = 4
UNOFFICIAL_LINK_WEIGHT = 1
IMPERSONATION_WEIGHT = 2
LOOKALIKE_DOMAIN_WEIGHT = 3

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
_AGENCY = (
    r"\bcaf\b|ameli|vitale|assurance.?maladie|\bcpam\b|france.?travail|pole.?emploi|crous|"
    r"\bcpf\b|compte.?(personnel de )?formation|cheque.?energie|impots|gouv|antai|prime.?renov"
)
_SECRET = (
    r"(numeros?|coordonnees|informations|donnees|photo) de (votre |la )?carte( bancaire| bleue)|"
    r"numero de (votre )?carte\b(?! vitale)|cryptogramme|mot de passe|vos identifiants|"
    r"code (secret|confidentiel|recu|de (securite|validation|confirmation))"
)
_REQUEST = r"(confirm|saisi|renseign|communiqu|indiqu|entr|envoy|transmet|fourni|donn|verifi|valid)"

_SIGNS: Cues = {
    rf"{_REQUEST}[^.]{{0,80}}({_SECRET})": 3,
    rf"({_REQUEST}|met\w+ a jour)[^.]{{0,40}}((donnees|informations) bancaires|votre carte b)": 2,
    r"transcash|neosurf|\bpcs\b|western union|carte cadeau|bitcoin|mandat cash": 4,
    r"bit\.ly|tinyurl|cutt\.ly|\bt\.co/|\b08 ?9\d( ?\d\d){3}": 2,
    r"cliqu|(ce|le) lien|lien (ci-dessous|suivant|securise)|\bici ?:": 1,
    r"(sous|dans les|plus que) (24|48|72) ?h|ce soir|"
    r"immediatement|urgent|\bvite\b|dernier (avis|rappel)": 1,
    r"expir|(compte|carte|acces|droits)[^.]{0,25}(bloque|desactive|restreint|perdus)": 1,
    r"(rembours|versement|prime|colis|virement)[^.]{0,45}(en attente|vous attend|disponible)": 1,
    r"(eligible|admissible) a|felicitations|ete selectionne|avez gagne|reclamez|"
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
    domains = [domain for domain in _DOMAIN.findall(text) if not _OFFICIAL_DOMAIN.search(domain)]
    if not domains:
        return 0
    if any(re.search(_AGENCY, domain) for domain in domains):
        return UNOFFICIAL_LINK_WEIGHT + LOOKALIKE_DOMAIN_WEIGHT
    return UNOFFICIAL_LINK_WEIGHT + IMPERSONATION_WEIGHT * bool(re.search(_AGENCY, text))
