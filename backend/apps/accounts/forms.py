from django import forms

from apps.accounts.models import MAX_EMAIL_LENGTH, normalize_email

INVALID_EMAIL_MESSAGE = "Indiquez une adresse e-mail, par exemple prenom@exemple.fr."


class DeletionEmailForm(forms.Form):
    email = forms.EmailField(
        label="Adresse e-mail du compte",
        max_length=MAX_EMAIL_LENGTH,
        error_messages={"required": INVALID_EMAIL_MESSAGE, "invalid": INVALID_EMAIL_MESSAGE},
        widget=forms.EmailInput(attrs={"autocomplete": "email"}),
    )

    def clean_email(self) -> str:
        return normalize_email(self.cleaned_data["email"])


class DeletionCodeForm(DeletionEmailForm):
    # Ties the code to the page that requested it, as the installation ID does in the app.
    form_id = forms.UUIDField(widget=forms.HiddenInput)
    code = forms.CharField(
        label="Code à six chiffres",
        error_messages={"required": "Indiquez le code reçu par e-mail."},
        widget=forms.TextInput(attrs={"autocomplete": "one-time-code", "inputmode": "numeric"}),
    )

    def clean_code(self) -> str:
        return "".join(self.cleaned_data["code"].split())
