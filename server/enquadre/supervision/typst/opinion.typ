#import "/core/typst/layout.typ": *
#show: apply-layout

#render-title(..data.title_parts)

#render-panel(grid(
  columns: (1fr, auto),
  column-gutter: 24pt,
  ..data.fields.map(field => render-field(field.name, field.value)),
))

#block(above: 2em, data.body)

#block(above: 6em, width: 100%, breakable: false, align(center, {
  line(length: 70mm, stroke: 0.6pt + secondary-color)
  text(weight: 600, letterhead.author)
  linebreak()
  text(size: 9pt, fill: secondary-color, letterhead.registration)
  block(above: 3em, text(size: 8.5pt, fill: secondary-color, data.notice))
}))
