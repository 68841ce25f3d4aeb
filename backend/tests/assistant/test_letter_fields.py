from datetime import date
from decimal import Decimal

import pytest

from apps.assistant.letters.amount import extract_amount
from apps.assistant.letters.cues import split_sentences
from apps.assistant.letters.deadline import extract_deadline
from apps.assistant.letters.scam import detect_scam
from apps.assistant.letters.sender import identify_sender

TODAY = date(2027, 1, 10)


@pytest.mark.parametrize(
    ("printed_amount", "expected"),
    [
        ("1 248,60 €", "1248.60"),
        ("1\u202f248,60\u00a0€", "1248.60"),
        ("1.248,60 EUR", "1248.60"),
        ("1248.60€", "1248.60"),
        ("12 480 euros", "12480"),
        ("48€60", "48.60"),
    ],
)
def test_amount_is_read_in_any_notation(printed_amount, expected):
    assert extract_amount(split_sentences(f"Vous nous devez {printed_amount}.")) == Decimal(
        expected
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Vous avez reçu 900 € au lieu de 600 €, soit 300 € en trop.", 300),
        ("Votre dette est de 500 €. Payez-la en 10 mensualités de 50 €.", 500),
        ("Eau 40,00 €\nChauffage 60,00 €\nTotal 100,00 €\nSolde à payer 30,00 €", 30),
        ("Vous aviez versé 650 €. Je conserve 200 € et vous envoie un chèque de 450 €.", 200),
        ("Votre aide de 274 € par mois n'est plus versée. Votre loyer est de 530 €.", 274),
        ("Nous vous avons notifié un indu de 700 €. La somme de 420 € reste due.", 420),
        ("Vos ressources s'élèvent à 15 230 €. Le plafond est de 13 957 €.", None),
        ("Reste à rembourser 28735 €", None),
        ("Allocataire n° 1234567, dossier 2027.", None),
    ],
)
def test_amount_is_the_sum_at_stake(text, expected):
    assert extract_amount(split_sentences(text)) == expected


@pytest.mark.parametrize(
    "printed_date",
    [
        "1er février 2027",
        "ler fevrier 2027",
        "lundi 1 févr. 2027",
        "01/02/2027",
        "1.02.27",
        "01/02",
    ],
)
def test_deadline_is_read_in_any_notation(printed_date):
    sentences = split_sentences(f"Répondez avant le {printed_date}.")

    assert extract_deadline(sentences, TODAY) == date(2027, 2, 1)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Depuis le 1er mars 2026, tout change. Date limite :\n5 mars 2027", date(2027, 3, 5)),
        ("Votre conseiller vous recevra le 19 janvier à 14 h 15.", date(2027, 1, 19)),
        ("Contestez avant le 9 mars 2027. Payez avant le 8 février 2027.", date(2027, 2, 8)),
        ("Le 20 décembre 2025\nRépondez avant le 15 janvier.", date(2026, 1, 15)),
        ("Le 6 janvier 2027\nLe loyer était à payer avant le 5 novembre 2026.", None),
        ("Vous avez deux mois à compter du 4 janvier 2027 pour contester.", None),
        ("Ces frais seront prélevés le 20 janvier 2027.", None),
        ("Répondez avant le 31/02/2027.", None),
    ],
)
def test_deadline_is_the_date_to_act_by(text, expected):
    assert extract_deadline(split_sentences(text), TODAY) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Caf du Plateau\n7 rue de la Banque\nObjet : inscription à France Travail", "caf"),
        ("Pôle emploi\nAgence du Port", "france_travail"),
        ("Caisse primaire du Littoral\nMadame,\nLa Caf nous a informés.", "cpam"),
        ("Crous de Valmont\nObjet : loyer de votre studio", "crous"),
        ("Crédit Régional des Monts\nMonsieur,", "bank"),
        ("Paul Martin\nMadame,\nJe n'ai pas reçu votre loyer, ni l'aide de la Caf.", "landlord"),
        ("MSA des Vallées\nCher allocataire,\nVos prestations changent.", None),
        ("Transports Vaurin\nMonsieur,\nVoici l'attestation destinée à France Travail.", None),
    ],
)
def test_sender_is_the_author_and_not_a_body_mentioned(text, expected):
    assert identify_sender(split_sentences(text)) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Votre nouvelle carte Vitale : https://ameli-renouvellement.example/maj",
        "Caf : remboursement en attente sur caf.fr.dossier.example",
        "Vos droits CPF expirent ce soir : bit.ly/3xCpf",
        "Cliquez ici et confirmez votre numéro de carte bancaire.",
        "Pour recevoir votre prime, envoyez un coupon Transcash.",
    ],
)
def test_scam_is_detected(text):
    assert detect_scam(split_sentences(text))


@pytest.mark.parametrize(
    "text",
    [
        "De : Caf <info@caf.fr>\nÀ : lea@gmail.com\nCliquez sur Mon Compte sur www.caf.fr.",
        "Urgent : répondez. La Caf ne vous demandera jamais de confirmer votre mot de passe.",
        "Vous pouvez payer par carte bancaire sur ameli.fr. Indiquez votre numéro de dossier.",
        "Merci de nous transmettre un relevé d'identité bancaire.",
    ],
)
def test_genuine_message_is_not_flagged(text):
    assert not detect_scam(split_sentences(text))
