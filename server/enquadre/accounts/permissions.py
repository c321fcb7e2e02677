from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from enquadre.accounts.models import Account
from enquadre.accounts.subscriptions import require_active_subscription
from enquadre.core.errors import ForbiddenError

if TYPE_CHECKING:
    from rest_framework.views import APIView


class HasActiveSubscription(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not isinstance(request.user, Account):
            return False
        self.check_account(request.user)
        return True

    def check_account(self, account: Account) -> None:
        require_active_subscription(account)


class HasPerformancePlan(HasActiveSubscription):
    def check_account(self, account: Account) -> None:
        super().check_account(account)
        if account.plan != Account.Plan.PERFORMANCE:
            raise ForbiddenError(
                code="plan_required", message=f"plan must be performance, got {account.plan}"
            )
