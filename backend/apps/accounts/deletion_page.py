"""The web page that deletes an account without the app, as Google Play requires."""

from uuid import uuid4

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_http_methods

from apps.accounts.forms import INVALID_EMAIL_MESSAGE, DeletionCodeForm, DeletionEmailForm
from apps.accounts.services import delete_account_with_code, request_deletion_code
from apps.core.errors import ApiError, ErrorCode
from apps.core.rate_limits import get_client_address

EMAIL_TEMPLATE = "accounts/deletion_email_step.html"
CODE_TEMPLATE = "accounts/deletion_code_step.html"
RESULT_TEMPLATE = "accounts/deletion_result.html"

ERROR_MESSAGES = {
    ErrorCode.EMAIL_UNAVAILABLE: "L’e-mail n’a pas pu partir. Réessayez dans quelques minutes.",
    ErrorCode.INVALID_CODE: "Code incorrect ou expiré.",
    ErrorCode.INVALID_REQUEST: INVALID_EMAIL_MESSAGE,
    ErrorCode.RATE_LIMITED: "Trop de tentatives. Réessayez plus tard.",
    ErrorCode.STAFF_ACCOUNT: "Seul un administrateur peut supprimer un compte de la rédaction.",
}


@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def handle_deletion_page(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return render(request, EMAIL_TEMPLATE, {"form": DeletionEmailForm()})
    return _submit_code(request) if "form_id" in request.POST else _submit_email(request)


def _submit_email(request: HttpRequest) -> HttpResponse:
    form = DeletionEmailForm(request.POST)
    if form.is_valid():
        values = {**form.cleaned_data, "form_id": uuid4()}
        try:
            request_deletion_code(**values, address=get_client_address(request))
        except ApiError as error:
            form.add_error("email", ERROR_MESSAGES[error.code])
        else:
            return render(request, CODE_TEMPLATE, {"form": DeletionCodeForm(initial=values)})
    return render(request, EMAIL_TEMPLATE, {"form": form})


def _submit_code(request: HttpRequest) -> HttpResponse:
    form = DeletionCodeForm(request.POST)
    if form.is_valid():
        address = get_client_address(request)
        try:
            is_deleted = delete_account_with_code(**form.cleaned_data, address=address)
        except ApiError as error:
            form.add_error("code", ERROR_MESSAGES[error.code])
        else:
            return render(request, RESULT_TEMPLATE, {"is_deleted": is_deleted})
    return render(request, CODE_TEMPLATE, {"form": form})
