from abc import ABC, abstractmethod
from http import HTTPStatus
from typing import Any, ClassVar

from django import forms
from django.db import transaction
from django.http import HttpRequest, HttpResponse, QueryDict
from django.http.response import HttpResponseBase
from django.shortcuts import render
from django.utils import timezone
from django.utils.decorators import method_decorator
from django.views.decorators.csrf import csrf_exempt

from enquadre.accounts.subscriptions import is_account_operating
from enquadre.core.account_scope import activate_account_scope
from enquadre.core.digests import compute_sha256
from enquadre.core.invalidation import broadcast_invalidation
from enquadre.core.pages import BrowserLanguagePage
from enquadre.patient_links.models import LinkPurpose, LinkState, PatientLink


# The secret in the URL is the only credential, so a cross-site request has no cookie to abuse.
@method_decorator(csrf_exempt, name="dispatch")
class OpenLinkView(BrowserLanguagePage, ABC):
    """A page behind a link. A link that is unknown or no longer open gets a notice instead."""

    purpose: ClassVar[LinkPurpose]

    @abstractmethod
    def respond_to_open_link(self, link: PatientLink) -> HttpResponse:
        """It runs in the scope of the link's account, with the link's row locked."""

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        response = super().dispatch(request, *args, **kwargs)
        # It is not the site's default: browsers then send "Origin: null", which fails the CSRF check.
        response["Referrer-Policy"] = "no-referrer"
        return response

    def get(self, request: HttpRequest, token: str) -> HttpResponse:
        return self.respond_to_token(token)

    @transaction.atomic
    def respond_to_token(self, token: str) -> HttpResponse:
        links = PatientLink.unscoped.filter(purpose=self.purpose, token_digest=compute_sha256(token))
        link = links.select_for_update(no_key=True).first()
        if link is None:
            return render(self.request, "patient_links/unknown.html", status=HTTPStatus.NOT_FOUND)

        with activate_account_scope(link.account):
            state = link.state if is_account_operating(link.account) else LinkState.REVOKED
            if state != LinkState.OPEN:
                return render(self.request, f"patient_links/{state}.html", status=HTTPStatus.GONE)
            return self.respond_to_open_link(link)


class PatientLinkView(OpenLinkView):
    """A form behind a one-use link. Only a valid submission consumes the link: chat previews open it too."""

    form_template_name: ClassVar[str]
    submitted_template_name: ClassVar[str]

    @abstractmethod
    def build_form(self, link: PatientLink, data: QueryDict | None) -> forms.Form: ...

    @abstractmethod
    def save_submission(self, link: PatientLink, form: forms.Form) -> None:
        """Store the valid `form`. It runs once per link, in the transaction that consumes the link."""

    def get_context(self, link: PatientLink, form: forms.Form) -> dict[str, Any]:
        return {"account": link.account, "patient": link.patient, "form": form}

    def post(self, request: HttpRequest, token: str) -> HttpResponse:
        return self.respond_to_token(token)

    def respond_to_open_link(self, link: PatientLink) -> HttpResponse:
        form = self.build_form(link, self.request.POST if self.request.method == "POST" else None)
        if not form.is_valid():
            status = HTTPStatus.BAD_REQUEST if form.is_bound else HTTPStatus.OK
            return render(self.request, self.form_template_name, self.get_context(link, form), status=status)

        link.used_at = timezone.now()
        link.save(update_fields=["used_at"])
        self.save_submission(link, form)
        broadcast_invalidation(self.purpose.resource)
        return render(self.request, self.submitted_template_name, self.get_context(link, form))
