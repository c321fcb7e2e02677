#import "/core/typst/layout.typ": *
#show: apply-layout

#let render-remark(body) = text(size: 8.5pt, fill: secondary-color, body)

#let render-entry(entry) = {
  if entry.heading != "" {
    block(above: 2.2em, below: 0.9em, sticky: true, grid(
      columns: (1fr, auto),
      align: bottom,
      stroke: (bottom: dotted-stroke),
      inset: (bottom: 6pt),
      heading(level: 2, entry.heading), text(size: 9pt, fill: accent-color, entry.detail),
    ))
  }
  for (question, answer) in entry.table_rows {
    block(above: 0.9em, below: 0.9em, breakable: false, text(size: 9.5pt, grid(
      columns: (1fr, 45mm),
      column-gutter: 12pt,
      text(fill: secondary-color, question), text(weight: 600, answer),
    )))
  }
  for (label, value) in entry.fields {
    block(above: 1.4em, if label == "" { value } else { render-field(label, value) })
  }
  if entry.footnote != "" { block(above: 1.1em, render-remark(entry.footnote)) }
}

#render-title(..data.title_parts)

#render-panel(grid(
  columns: (1fr, 1fr),
  gutter: 14pt,
  ..data.identification.map(((label, value)) => render-field(label, value)),
))
#block(above: 0.9em, render-remark(data.notice))

#for chapter in data.chapters {
  heading(level: 1, chapter.title)
  if chapter.subtitle != "" { block(sticky: true, render-remark(chapter.subtitle)) }
  if chapter.entries == () { block(text(fill: secondary-color, data.empty_chapter_text)) }
  for entry in chapter.entries { render-entry(entry) }
}

#block(width: 100%, inset: (top: 18mm), breakable: false, align(center, {
  line(length: 80mm, stroke: 0.6pt + secondary-color)
  block(above: 0.8em, text(weight: 600, letterhead.author))
  block(above: 0.7em, render-remark(letterhead.registration))
}))
