from django.apps import apps

from enquadre.core.models import AccountOwnedModel


def get_account_models() -> list[type[AccountOwnedModel]]:
    """Return every tenant model, so that a new one is exported and erased without a change in this app."""
    return [model for model in apps.get_models() if issubclass(model, AccountOwnedModel)]
