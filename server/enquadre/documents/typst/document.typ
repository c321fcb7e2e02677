#import "/core/typst/layout.typ": *
#show: apply-layout

#set page(background: rotate(-35deg, text(size: 110pt, weight: 700, fill: luma(88%), upper(data.watermark))))

#let render-split-title(title) = {
  let (first-word, ..other-words) = title.split(" ")
  render-title(first-word, other-words.join(" ", default: ""))
}

#let render-paragraphs(paragraphs) = for paragraph in paragraphs {
  if paragraph.is_heading {
    heading(level: 2, text(size: 9.5pt, tracking: 0.3pt, paragraph.text))
  } else {
    par(justify: true, text(hyphenate: false, paragraph.text))
  }
}

#let render-note(body) = block(above: 0.8em, text(size: 9pt, fill: secondary-color, body))

#let author-signature = {
  block(text(size: 12pt, weight: 600, data.author_name))
  block(above: 0.8em, data.author_registration)
  render-note(data.signature_statement)
  if data.pades_notice != "" { render-note(data.pades_notice) }
}

#if data.is_letter { v(24mm) }
#render-split-title(data.title)
#v(if data.is_letter { 2em } else { 0.6em })
#set text(size: 12pt) if data.is_letter
#set par(leading: 0.9em, spacing: 1.4em) if data.is_letter
#render-paragraphs(data.paragraphs)
#if data.recording_clause != () {
  block(above: 1.6em, breakable: false, render-panel(render-paragraphs(data.recording_clause)))
}

#block(above: 2.4em, breakable: false, width: 100%, {
  data.dateline
  v(3em)
  align(center, {
    line(length: 60%, stroke: dotted-stroke)
    author-signature
  })
})

#let evidence = data.signature_page
#if evidence != none {
  pagebreak()
  render-split-title(evidence.title)
  heading(level: 2, evidence.author_role)
  render-panel(author-signature)
  heading(level: 2, evidence.signer_role)
  render-panel({
    block(text(size: 12pt, weight: 600, evidence.signer_name))
    render-note(evidence.signer_statement)
    v(0.4em)
    for (name, value) in evidence.signer_fields { render-field(name, value) }
  })
  heading(level: 2, data.title)
  render-panel(for (name, value) in evidence.document_fields { render-field(name, value) })
}
