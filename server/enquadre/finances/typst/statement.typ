#import "/core/typst/layout.typ": *
#import "tables.typ": *
#show: apply-layout

#render-title(..data.title)

#render-panel(grid(
  columns: (1fr, 1fr),
  column-gutter: 16pt,
  ..data.people.map(person => render-field(person.label, [
    #text(weight: 600, person.name)
    #if person.cpf != "" [\ CPF #person.cpf]
  ])),
))

#block(above: 1.8em, below: 1.4em, data.declaration)

#render-amount-table(columns: (auto, 1fr, auto, auto), header: data.columns, data.rows)
#align(right, text(size: 13pt, weight: 700)[#data.total.label #h(10pt) #data.total.amount])

#if data.package_sessions.dates.len() > 0 {
  render-field(data.package_sessions.label, data.package_sessions.dates.join(", "))
}

#block(above: 3em, width: 100%, breakable: false, align(center)[
  #data.issue_date
  #v(3.2em)
  #line(length: 55%, stroke: 0.6pt + primary-color)
  #text(weight: 600, data.professional.name) \
  CRP #data.professional.crp · CPF #data.professional.cpf
])
