from datetime import timedelta
from decimal import Decimal

from dateutil.relativedelta import relativedelta
from django.utils import timezone
from django.utils.text import slugify
from stdnum.br import cpf

from enquadre.core.account_scope import get_active_account
from enquadre.patients.models import Patient

# Name, age and session price. Every person is invented.
PATIENTS = [
    ("Marina Albuquerque", 34, 220),
    ("Rafael Nogueira", 41, 220),
    ("Thiago Sampaio", 29, 220),
    ("Luíza Carvalho", 26, 200),
    ("Bento Figueiredo", 9, 240),
    ("Ana Beatriz Lopes", 31, 220),
    ("João da Conceição", 58, 180),
    ("Camila Teixeira", 37, 250),
    ("Otávio Brandão", 45, 250),
    ("Isabela Moura", 22, 160),
    ("Gustavo Peixoto", 33, 220),
    ("Renata Vasconcelos", 49, 250),
    ("Caio Menezes", 19, 180),
    ("Letícia Arruda", 28, 200),
    ("Sofia Yamamoto", 14, 240),
    ("Eduardo Pacheco", 52, 250),
    ("Patrícia Guimarães", 44, 220),
    ("Vinícius Rocha", 30, 200),
    ("Débora Siqueira", 39, 220),
    ("André Bittencourt", 36, 250),
    ("Fernanda Queiroz", 27, 200),
    ("Márcio Tavares", 61, 180),
    ("Júlia Fontes", 24, 160),
    ("Henrique Barros", 47, 220),
    ("Cecília Duarte", 55, 220),
]
# This patient has a record with every section filled, and attended every session.
SHOWCASE_PATIENT_NAME = "Marina Albuquerque"
GUARDIAN_NAMES = {"Bento Figueiredo": "Carla Figueiredo", "Sofia Yamamoto": "Akemi Yamamoto"}
PAYER_NAMES = {"Caio Menezes": "Roberto Menezes"}
ARCHIVED_NAMES = {"Henrique Barros", "Cecília Duarte"}
NAMES_WITHOUT_CPF = {"Isabela Moura", "Júlia Fontes"}


def build_cpf(index: int) -> str:
    base_digits = str(318_204_117 + index * 1_370_219)
    return next(digits for suffix in range(100) if cpf.is_valid(digits := f"{base_digits}{suffix:02}"))


def seed_patients(*, patient_count: int, area_code: int) -> None:
    current_date = get_active_account().get_current_date()
    for index, (name, age, price) in enumerate(PATIENTS[:patient_count]):
        patient = Patient(
            name=name,
            birth_date=current_date - relativedelta(years=age, days=20 + index * 13),
            phone=f"+55{area_code}9912345{index:02}",
            email=f"{slugify(name).replace('-', '.')}@example.com",
            cpf="" if name in NAMES_WITHOUT_CPF else build_cpf(index),
            default_price=Decimal(price),
            archived=name in ARCHIVED_NAMES,
            created_at=timezone.now() - timedelta(days=180 - index),
        )
        if name in GUARDIAN_NAMES:
            patient.guardian_name = GUARDIAN_NAMES[name]
            patient.guardian_phone = patient.phone
            patient.guardian_cpf = build_cpf(100 + index)
        if name in PAYER_NAMES:
            patient.payer_name = PAYER_NAMES[name]
            patient.payer_cpf = build_cpf(200 + index)
        patient.save()
