"""Export and deletion on the web. The pages ignore the subscription, so a lapsed subscriber can use them."""

from contextlib import suppress
from http import HTTPStatus
from typing import Any

from django.contrib import messages
from django.contrib.auth.views import LoginView, LogoutView
from django.http import HttpRequest, HttpResponse, StreamingHttpResponse
from django.http.response import HttpResponseBase
from django.shortcuts import redirect, render
from django.utils.translation import gettext as _
from rest_framework.exceptions import Throttled

from enquadre.account_data.deletion import cancel_deletion, request_deletion
from enquadre.account_data.export.download_links import build_download_url, find_linked_export
from enquadre.account_data.export.services import find_current_export
from enquadre.account_data.forms import PasswordConfirmationForm
from enquadre.account_data.tasks import start_export
from enquadre.accounts.forms import THROTTLED_MESSAGE, SignInForm
from enquadre.accounts.models import Account
from enquadre.core.account_scope import activate_account_scope, get_active_account
from enquadre.core.encrypted_files import read_encrypted_file
from enquadre.core.errors import ConflictError
from enquadre.core.formatting import format_instant
from enquadre.core.pages import BrowserLanguagePage, Page


class SignInPage(BrowserLanguagePage, LoginView):
    form_class = SignInForm
    template_name = "account_data/sign_in.html"
    next_page = "my-data"


class SignOutAction(Page, LogoutView):
    next_page = "my-data-sign-in"


class SignedInPage(Page):
    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        if not isinstance(request.user, Account):
            return redirect("my-data-sign-in")
        with activate_account_scope(request.user):
            return super().dispatch(request, *args, **kwargs)


class OverviewPage(SignedInPage):
    def get(self, request: HttpRequest) -> HttpResponse:
        export = find_current_export()
        purge_at = get_active_account().purge_at
        context = {
            "export": export,
            "export_deadline": export and export.expires_at and format_instant(export.expires_at),
            "purge_deadline": purge_at and format_instant(purge_at),
        }
        return render(request, "account_data/overview.html", context)


class StartExportAction(SignedInPage):
    def post(self, request: HttpRequest) -> HttpResponse:
        try:
            start_export()
        except Throttled:
            messages.error(request, THROTTLED_MESSAGE)
        return redirect("my-data")


class DownloadExportAction(SignedInPage):
    def get(self, request: HttpRequest) -> HttpResponse:
        with suppress(ConflictError):
            return redirect(build_download_url())
        return redirect("my-data")


class DeletionPage(SignedInPage):
    template_name = "account_data/deletion.html"

    def get(self, request: HttpRequest) -> HttpResponse:
        return render(request, self.template_name, {"form": PasswordConfirmationForm()})

    def post(self, request: HttpRequest) -> HttpResponse:
        form = PasswordConfirmationForm(request.POST)
        if not form.is_valid():
            return render(request, self.template_name, {"form": form})
        request_deletion()
        return redirect("my-data")


class CancelDeletionAction(SignedInPage):
    def post(self, request: HttpRequest) -> HttpResponse:
        cancel_deletion()
        messages.success(request, _("Deletion cancelled. Your account stays as it is."))
        return redirect("my-data")


class ExportFileView(BrowserLanguagePage):
    def get(self, request: HttpRequest, token: str) -> HttpResponseBase:
        export = find_linked_export(token)
        if export is None or export.file is None:
            return render(request, "account_data/link_expired.html", status=HTTPStatus.GONE)
        export_date = export.account.convert_to_local_date(export.created_at)
        headers = {
            "Content-Disposition": f'attachment; filename="enquadre-{export_date}.zip"',
            "Content-Length": str(export.file.byte_count),
        }
        return StreamingHttpResponse(
            read_encrypted_file(export.file), content_type="application/zip", headers=headers
        )
