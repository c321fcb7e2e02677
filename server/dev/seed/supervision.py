from datetime import timedelta

from enquadre.core.account_scope import get_active_account
from enquadre.supervision.models import Meeting, Opinion, SupervisionCase, SupervisionGroup

# Every person and case is invented.
MEMBERS_BY_GROUP_NAME = {
    "Clínica de adultos": ["Paula Rezende", "Diego Martins", "Íris Campos", "Leandro Assis"],
    "Infância e adolescência": ["Natália Freitas", "Mateus Correia", "Yasmin Rangel"],
}

# Group, days from today, hour and notes.
MEETINGS = [
    ("Clínica de adultos", 17, 19, ""),
    ("Infância e adolescência", 10, 18, "Natália apresenta a devolutiva aos pais."),
    ("Clínica de adultos", 3, 19, "Paula traz o caso Ipê. Retomar a conversa sobre faltas e honorários."),
    ("Infância e adolescência", -4, 18, "Discutimos o caso Sabiá e os limites do sigilo com a escola."),
    (None, -6, 13, "Supervisão individual com Diego: contratransferência no caso Jatobá."),
    (
        "Clínica de adultos",
        -11,
        19,
        "Diego apresentou o caso Jatobá. O grupo notou a pressa em aliviar o luto.\n\n"
        "Combinados:\n• Íris traz um caso novo no próximo encontro.\n• Leitura sobre ruptura da aliança.",
    ),
    ("Clínica de adultos", -25, 19, "Revisão dos registros de pensamentos do caso Ipê."),
]

# Alias, summary, and each opinion with its age in days, oldest first.
CASES = [
    (
        "Ipê",
        "Mulher na faixa dos 30 anos, com crises de ansiedade ligadas ao trabalho. Em atendimento há seis "
        "meses com Paula. Falta quando o tema da família se aproxima.",
        [
            (
                53,
                "A formulação está consistente. Sugiro mapear os comportamentos de segurança.",
            ),
            (
                25,
                "Os registros de pensamentos mostram avanço. Vale montar a hierarquia de exposição.",
            ),
            (
                2,
                "As faltas parecem ter função de esquiva, e não de desinteresse. Sugiro nomear o padrão com "
                "cuidado, partindo do que a própria paciente percebe.\n\n"
                "Recomendo retomar o contrato terapêutico na próxima sessão, incluindo o combinado sobre "
                "faltas, e adiar a exposição até que a aliança esteja reparada.",
            ),
        ],
    ),
    (
        "Sabiá",
        "Criança em idade escolar, com recusa a ir à escola depois da separação dos pais.",
        [(4, "Antes do contato com a escola, combinar com os responsáveis o que será compartilhado.")],
    ),
    (
        "Jatobá",
        "Homem idoso, viúvo há um ano, com isolamento crescente. Diego relata sensação de impotência.",
        [(11, "Sustentar o silêncio e acompanhar o ritmo do luto. Avaliar sono, apetite e rede de apoio.")],
    ),
]


def seed_supervision() -> None:
    account = get_active_account()
    current_date = account.get_current_date()
    day_start = account.get_day_start(current_date)
    groups_by_name = {
        name: SupervisionGroup.objects.create(name=name, members=members)
        for name, members in MEMBERS_BY_GROUP_NAME.items()
    }
    Meeting.objects.bulk_create(
        Meeting(
            group=groups_by_name[group_name] if group_name else None,
            date=day_start + timedelta(days=day_offset, hours=hour),
            notes=notes,
        )
        for group_name, day_offset, hour, notes in MEETINGS
    )
    for alias, summary, opinions in CASES:
        latest_age_days, _ = opinions[-1]
        case = SupervisionCase.objects.create(
            alias=alias, summary=summary, last_activity_at=day_start - timedelta(days=latest_age_days)
        )
        Opinion.objects.bulk_create(
            Opinion(case=case, date=current_date - timedelta(days=age_days), body=body)
            for age_days, body in opinions
        )
