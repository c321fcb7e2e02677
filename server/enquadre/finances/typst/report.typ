#import "/core/typst/layout.typ": *
#import "tables.typ": *
#show: apply-layout

#let labels = data.labels

#let render-person(name, cpf) = if name != "" [
  #name \ #render-caption(if cpf == "" { labels.no_cpf } else { "CPF " + cpf })
]

#render-title(..data.title)
#render-person(data.professional.name, data.professional.cpf)

#grid(
  columns: (1fr, 1fr, 1fr),
  column-gutter: 8pt,
  ..(data.income, data.expenses, data.balance).map(total => render-panel(
    render-field(total.label, text(size: 14pt, weight: 700, total.amount)),
  )),
)
#render-caption(data.note)

#if data.income.rows.len() + data.expenses.rows.len() > 0 [
  == #labels.categories
  #grid(
    columns: (1fr, 1fr),
    column-gutter: 24pt,
    ..(data.income, data.expenses).map(section => render-amount-table(
      columns: (1fr, auto),
      header: (section.label, labels.amount),
      section.categories,
    )),
  )
]

#if data.income.rows.len() > 0 [
  == #data.income.label
  #render-amount-table(
    columns: (auto, 3fr, 3fr, 2fr, auto),
    header: (labels.date, labels.payer_name, labels.patient_name, labels.category_label, labels.amount),
    data.income.rows.map(row => (
      row.date,
      [#render-person(row.payer_name, row.payer_cpf)#row.description],
      [#render-person(row.patient_name, row.patient_cpf)],
      [#row.category_label \ #render-caption(row.method_label)],
      row.amount,
    )),
  )
]

#if data.expenses.rows.len() > 0 [
  == #data.expenses.label
  #render-amount-table(
    columns: (auto, 1fr, auto, auto, auto),
    header: (labels.date, labels.description, labels.category_label, labels.method_label, labels.amount),
    data.expenses.rows.map(row => (row.date, row.description, row.category_label, row.method_label, row.amount)),
  )
]
