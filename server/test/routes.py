"""Lists the API's routes and models, and creates the rows that a route's path names."""

import importlib
import pkgutil
import re
import uuid

import factory
from django.apps import apps
from django.urls import resolve

from enquadre.core.account_scope import activate_account_scope
from test import factories

# Tables that hold no practice data.
GLOBAL_MODEL_LABELS = {"accounts.Account", "accounts.DeviceToken", "core.RateLimitCounter"}
PATH_PARAMETER = re.compile(r"\{(\w+)\}")

for module in pkgutil.iter_modules(factories.__path__):
    importlib.import_module(f"{factories.__name__}.{module.name}")


def find_subclasses(base_class):
    return [found for child in base_class.__subclasses__() for found in [child, *find_subclasses(child)]]


TENANT_MODELS = [
    model
    for model in apps.get_models()
    if model.__module__.startswith("enquadre.") and model._meta.label not in GLOBAL_MODEL_LABELS
]


def create_row(model, account):
    model_factories = find_subclasses(factory.django.DjangoModelFactory)
    with activate_account_scope(account):
        return next(found for found in model_factories if found._meta.model is model)()


def get_parameter_model(name, view_class):
    """`pk` identifies a row of the view's queryset; `patient_id` identifies a Patient, and so on."""
    if name in {"pk", "id"}:
        return view_class.queryset.model
    model_name = name.removesuffix("_id").replace("_", "")
    return next(model for model in TENANT_MODELS if model._meta.model_name == model_name)


def create_path_rows(path, view_class, account):
    names = PATH_PARAMETER.findall(path)
    return {name: create_row(get_parameter_model(name, view_class), account) for name in names}


def get_view_class(path):
    return resolve(PATH_PARAMETER.sub(str(uuid.uuid4()), path)).func.cls
