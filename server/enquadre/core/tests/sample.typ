#import "/core/typst/layout.typ": *
#show: apply-layout

#render-title("Sample", "document")
#render-panel(render-field("Text", data.text))
