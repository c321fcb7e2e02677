"""The operator's admin. It registers accounts and nothing else, so it cannot show patient data."""

from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.db.models import QuerySet
from django.http import HttpRequest

from enquadre.accounts.forms import SignInForm
from enquadre.accounts.models import Account
from enquadre.accounts.subscriptions import save_subscription


class OperatorSignInForm(AdminAuthenticationForm, SignInForm):
    pass


class OperatorSite(admin.AdminSite):
    site_header = site_title = "Enquadre"
    site_url = None
    login_form = OperatorSignInForm


operator_site = OperatorSite()


@admin.register(Account, site=operator_site)
class AccountAdmin(admin.ModelAdmin[Account]):
    list_display = ["owner_email", "name", "plan", "subscription_active", "deletion_requested_at"]
    list_filter = ["plan", "subscription_active"]
    search_fields = ["owner_email", "name"]
    ordering = ["-created_at"]
    # An editable address would let an operator reset the password and read the records.
    readonly_fields = ["owner_email", "name", "reg_number", "created_at", "deletion_requested_at"]
    fields = [*readonly_fields, "plan", "subscription_active"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Account]:
        return super().get_queryset(request).filter(is_staff=False)

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        # By default the query string can filter on any column, the password hash included.
        return lookup in {"plan__exact", "subscription_active__exact"}

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Account | None = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: Account, form: Any, change: bool) -> None:
        save_subscription(obj)
