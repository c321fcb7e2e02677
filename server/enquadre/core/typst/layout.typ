// Page layout and parts of every PDF. A template starts with:
//   #import "/core/typst/layout.typ": *
//   #show: apply-layout

#let data = json(bytes(sys.inputs.data))
#let letterhead = json(bytes(sys.inputs.letterhead))

#let primary-color = rgb("#111316")
#let secondary-color = rgb("#4F565E")
#let accent-color = rgb("#A63A00")
#let panel-color = rgb("#F3F5F7")
#let dotted-stroke = (paint: rgb("#9AA1A8"), thickness: 0.6pt, dash: "dotted")

#let apply-layout(body) = {
  set document(title: letterhead.title, author: letterhead.author)
  set text(font: ("DM Sans", "Noto Emoji"), size: 10.5pt, fill: primary-color, lang: letterhead.language)
  set par(leading: 0.7em)
  set page(
    paper: "a4",
    margin: (x: 22mm, top: 32mm, bottom: 24mm),
    header: {
      set text(size: 9pt, fill: secondary-color)
      grid(
        columns: (1fr, auto),
        column-gutter: 12pt,
        text(weight: 600, fill: primary-color, letterhead.author), letterhead.registration,
      )
      line(length: 100%, stroke: dotted-stroke)
    },
    footer: context {
      set text(size: 8.5pt, fill: secondary-color)
      grid(columns: (1fr, auto), column-gutter: 12pt, letterhead.title, counter(page).display("1 / 1", both: true))
    },
  )
  show heading.where(level: 1): set text(size: 15pt)
  show heading.where(level: 2): set text(size: 11.5pt, weight: 600)
  show heading: set block(above: 1.6em, below: 0.9em)
  // Typst gives a tab no width, which would join the words around it.
  show "\t": "    "
  // Lets a word longer than a line break instead of running off the page.
  show regex("\S{45,}"): word => word.text.clusters().map(box).join()
  body
}

// The second part is set in the italic serif, as in the app.
#let render-title(first-part, second-part) = block(below: 1.4em, {
  text(size: 22pt, weight: 700)[#first-part ]
  text(size: 25pt, font: ("Instrument Serif", "Noto Emoji"), style: "italic", second-part)
})

#let render-field(name, value) = {
  block(above: 1.1em, below: 0.6em, sticky: true, {
    text(size: 8pt, weight: 600, fill: secondary-color, upper(name))
  })
  block(above: 0.6em, value)
}

#let render-panel(body) = block(width: 100%, fill: panel-color, radius: 8pt, inset: 12pt, body)
