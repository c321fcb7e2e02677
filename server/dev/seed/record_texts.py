"""Invented clinical texts. A note is its complaint, content, observations and plan."""

ADULT_NOTES = [
    (
        "Ansiedade antes de reuniões de trabalho e dificuldade para dormir.",
        "Relata duas crises na semana, ambas na véspera de apresentações. Usou a respiração diafragmática "
        "e percebeu alívio em poucos minutos.",
        "Identificou sem ajuda o pensamento “vou travar”. Afeto ansioso, discurso organizado.",
        "Manter o registro de pensamentos. Iniciar a exposição gradual na próxima sessão.",
    ),
    (
        "Culpa depois de uma discussão com a irmã.",
        "Conta que recusou um pedido da família pela primeira vez e passou o fim de semana ruminando. "
        "Associa o episódio ao papel de cuidar de todos desde a adolescência.",
        "Emocionou-se ao falar da mãe. Trabalhamos assertividade com ensaio comportamental.",
        "Anotar as situações em que diz sim querendo dizer não.",
    ),
    (
        "Cansaço e sono irregular.",
        "Tem dormido cerca de cinco horas e responde a mensagens de trabalho na cama. Retomou as "
        "caminhadas em dois dias da semana.",
        "Psicoeducação sobre o ciclo entre sono e ansiedade. Boa adesão às tarefas.",
        "Deixar o celular fora do quarto. Preencher o diário do sono por sete dias.",
    ),
    (
        "Autocrítica após a avaliação de desempenho.",
        "Recebeu uma avaliação positiva, mas lembra apenas da única ressalva. Diz que “foi sorte”.",
        "Exame de evidências. A crença de insuficiência caiu de 90 para 60 por cento ao fim da sessão.",
        "Registrar uma conquista por dia, por menor que pareça.",
    ),
    (
        "Evitação de encontros com amigos.",
        "Desmarcou dois convites por medo de não ter assunto. Sentiu alívio na hora e solidão depois.",
        "Construímos a hierarquia de situações sociais, com oito degraus.",
        "Aceitar um convite e ficar pelo menos meia hora.",
    ),
]
CHILD_NOTES = [
    (
        "Irritação na hora das tarefas e medo de errar.",
        "Escolheu o jogo de tabuleiro e quis mudar as regras ao começar a perder. Conseguiu terminar a "
        "partida depois de uma pausa.",
        "Nomeou a raiva com o termômetro das emoções.",
        "Treinar a pausa em casa. Orientar a família a elogiar o esforço.",
    ),
    (
        "Resistência para ir à escola.",
        "Desenhou o intervalo e contou que ainda não tem companhia na turma nova.",
        "Mais à vontade na sala, com bom contato visual.",
        "Ensaiar como puxar conversa. Conversar com a coordenação, com autorização da família.",
    ),
]
CLOSING_NOTE = (
    "Encerramento por alta.",
    "Revisamos os objetivos do início do acompanhamento, que considera alcançados.",
    "Sem crises há três meses. Rede de apoio ativa.",
    "Plano de prevenção de recaída entregue. Pode retomar o contato quando precisar.",
)
TRANSCRIPT = (
    "Como foi a sua semana?\n\n"
    "Teve altos e baixos. Na terça e na quinta eu tinha apresentação, "
    "e nas duas vésperas quase não dormi.\n\n"
    "E o que passava pela sua cabeça nessas horas?\n\n"
    "Que eu ia travar. Aí lembrei da respiração, fiz por uns cinco minutos e melhorou."
)
FORMULATION = (
    "Demanda\nAnsiedade em situações de avaliação, com insônia inicial, agravada desde a promoção.\n\n"
    "Hipóteses\nCresceu em uma família que valorizava o desempenho e cedo assumiu o cuidado dos irmãos. "
    "Formou a crença “só tenho valor se não errar”.\n\n"
    "Manutenção\nO excesso de preparação e a evitação aliviam a curto prazo "
    "e impedem que teste as previsões.\n\n"
    "Recursos\nBoa capacidade de auto-observação, vínculo conjugal estável e gosto por atividade física.\n\n"
    "Objetivos\n1. Conduzir reuniões sem ensaiar na véspera.\n2. Dormir sete horas.\n3. Dizer não sem culpa."
)
ADULT_ANSWERS = {
    "reason": "Tenho sentido muita ansiedade no trabalho e quase não durmo na véspera de reuniões.",
    "course": "Começou há uns oito meses, quando assumi a coordenação. Ando sem energia para sair.",
    "goals": "Queria falar em público sem passar mal e voltar a dormir bem.",
    "preferred_name": "Marina, ela/dela",
    "occupation": "Coordenadora de projetos em um escritório de arquitetura",
    "support": "Moro com meu marido. Conto muito com ele e com uma amiga de infância.",
    "habits": "Durmo umas cinco horas. Bebo vinho aos fins de semana.",
    "earlier_care": "Fiz terapia por um ano, na faculdade.",
    "risk": "never",
    "contact_name": "Paulo, meu marido",
    "contact_phone": "(11) 99123-4580",
}
CHILD_ANSWERS = {
    "respondent": "Carla Figueiredo, mãe",
    "reason": "Ele anda muito irritado e chora para não ir à escola.",
    "course": "Desde a mudança de escola, no começo do ano.",
    "household": "Mora comigo e com a avó. A guarda é compartilhada com o pai.",
    "school": "Está no 4º ano. Vai bem nas notas, mas fica sozinho no recreio.",
    "interests": "Desenhar e montar blocos.",
    "development": "Tudo no tempo esperado.",
    "risk": "never",
    "contact_name": "Dalva, avó",
    "contact_phone": "(11) 99123-4581",
}
