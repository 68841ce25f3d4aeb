from io import BytesIO
from pathlib import Path

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

DATA_DIRECTORY = Path(__file__).parent / "data"

RSA_QUESTION = "Qui a droit au RSA ?"
RSA_SUMMARY = "Le RSA assure un revenu minimum."
RSA_ELIGIBILITY = "## Qui a droit au RSA ?\n\nIl faut très peu de ressources."
RSA_AMOUNT = "## Quel est le montant ?\n\nUn couple reçoit plus qu’une personne seule."
DEPOSIT_QUESTION = "Mon propriétaire ne rend pas ma caution"


def build_sheet(title, body, questions, related_sheet_ids=()):
    return {
        "title": title,
        "body": body,
        "keywords": [],
        "sampleQuestions": questions,
        "relatedSheetIds": list(related_sheet_ids),
    }


def build_sheets():
    return {
        "rsa": build_sheet(
            "Revenu de solidarité active (RSA)",
            f"{RSA_SUMMARY}\n\n{RSA_ELIGIBILITY}\n\n{RSA_AMOUNT}",
            ["Comment demander le RSA ?", "RSA sans aucun revenu"],
            ["christmas_bonus"],
        ),
        "christmas_bonus": build_sheet(
            "Prime de Noël",
            "Elle arrive en décembre.\n\n## Faut-il une démarche ?\n\nElle est automatique.",
            ["Quand arrive la prime de Noël ?"],
        ),
        "birth_bonus": build_sheet(
            "Prime de naissance",
            "Elle arrive pendant la grossesse.\n\n## Faut-il une démarche ?\n\nDéclarez le bébé.",
            ["Quand arrive la prime de naissance ?"],
        ),
        "rental_deposit": build_sheet(
            "Dépôt de garantie",
            "Le propriétaire doit rendre la caution.",
            [DEPOSIT_QUESTION, "caution non rendue par le propriétaire"],
        ),
        "benefit_overpayment": build_sheet(
            "Trop-perçu de la Caf",
            "Un indu est une somme à rembourser à la Caf, par des retenues sur vos prestations.",
            ["Notification d’un indu", "La Caf a recalculé mes droits et je dois régler une somme"],
        ),
        "scam_messages": build_sheet(
            "Faux messages", "Ne cliquez pas sur le lien.", ["Est-ce une arnaque ?"]
        ),
    }


def encode_image(size=(600, 800), image_format="JPEG"):
    stream = BytesIO()
    Image.new("L", size, "white").save(stream, image_format)
    return stream.getvalue()


def build_upload(content):
    return SimpleUploadedFile("photo.jpg", content, "image/jpeg")
