#import "/core/typst/layout.typ": dotted-stroke, primary-color, secondary-color

// A table whose last column holds amounts. The header repeats on each page.
#let render-amount-table(columns: (), header: (), rows) = {
  set text(size: 9pt)
  set table.cell(breakable: false)
  table(
    columns: columns,
    align: (x, _) => if x == columns.len() - 1 { right } else { left },
    inset: (x, _) => (y: 7pt, left: 0pt, right: if x == columns.len() - 1 { 0pt } else { 10pt }),
    stroke: (_, y) => (bottom: if y == 0 { 0.6pt + primary-color } else { dotted-stroke }),
    table.header(..header.map(label => text(size: 7.5pt, weight: 600, fill: secondary-color, upper(label)))),
    ..rows.flatten(),
  )
}

#let render-caption(body) = text(size: 8.5pt, fill: secondary-color, body)
