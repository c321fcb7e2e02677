// An official form, so it has no letterhead.
#import "/core/typst/layout.typ": data, letterhead, panel-color, primary-color, secondary-color

#set document(title: letterhead.title, author: data.issuer_name)
#set text(font: ("DM Sans", "Noto Emoji"), size: 8pt, fill: primary-color, lang: "pt")
#set par(leading: 0.5em)
#set page(
  paper: "a4",
  margin: 10mm,
  foreground: if data.is_cancelled {
    rotate(-35deg, text(size: 80pt, weight: 700, fill: rgb("#00000040"), "CANCELADA"))
  },
)
#show regex("\S{55,}"): word => word.text.clusters().map(box).join()

#let join-values(separator, ..values) = values.pos().filter(value => value != "").join(separator)

#let render-cell(name, value, colspan: 1) = grid.cell(colspan: colspan, {
  text(size: 6.5pt, weight: 600, fill: secondary-color, name)
  linebreak()
  if value in ("", none) { "-" } else { value }
})

#let render-band(title) = block(
  width: 100%,
  fill: panel-color,
  stroke: (top: 0.5pt),
  inset: (x: 8pt, y: 5pt),
  spacing: 0pt,
  text(size: 7.5pt, weight: 700, upper(title)),
)

#let render-section(title, ..cells) = {
  render-band(title)
  block(inset: (x: 8pt, y: 6pt), spacing: 0pt, grid(columns: (1fr,) * 4, gutter: 7pt, ..cells))
}

#let render-person(title, cpf, name) = render-section(
  title,
  render-cell("CPF", cpf),
  render-cell("Nome", name, colspan: 3),
)

// One shape for all modules, so that no seam shows between them.
#let render-qr-code(size) = {
  let module-size = size / data.qr_modules.len()
  let segments = for (row-index, row) in data.qr_modules.enumerate() {
    for (column-index, module) in row.enumerate() {
      if module == 1 {
        (
          curve.move((column-index * module-size, row-index * module-size)),
          curve.line((module-size, 0pt), relative: true),
          curve.line((0pt, module-size), relative: true),
          curve.line((-module-size, 0pt), relative: true),
          curve.close(mode: "straight"),
        )
      }
    }
  }
  link(data.verification_url, box(width: size, height: size, curve(fill: black, ..segments)))
}

#let header = grid(
  columns: (1fr, 46mm, auto),
  column-gutter: 12pt,
  align: horizon,
  {
    text(size: 17pt, weight: 700, "DANFSe")
    h(6pt)
    text(size: 10pt, "Documento Auxiliar da NFS-e")
    if not data.is_production {
      block(above: 7pt, text(size: 9pt, weight: 700, fill: rgb("#C40000"), "NFS-e SEM VALIDADE JURÍDICA"))
    }
    block(above: 12pt, render-cell("Chave de acesso da NFS-e", text(size: 9.5pt, data.access_key)).body)
  },
  align(right, text(size: 6.5pt, fill: secondary-color)[
    A autenticidade desta NFS-e pode ser verificada pela leitura deste código QR ou pela consulta da chave
    de acesso no portal nacional da NFS-e
  ]),
  render-qr-code(26mm),
)

#block(stroke: 1pt, outset: 0.5pt, width: 100%, {
  block(inset: 10pt, spacing: 0pt, header)
  render-section(
    "Identificação",
    render-cell("Número da NFS-e", strong(data.number)),
    render-cell("Competência", data.service_date),
    render-cell("Emissão da NFS-e", data.issued_at),
    render-cell("Situação", if data.is_cancelled { "Cancelada" } else { "Gerada" }),
    render-cell("Número da DPS", data.dps_number),
    render-cell("Série da DPS", data.dps_series),
    render-cell("Emissão da DPS", data.dps_issued_at),
    render-cell("Emitente", "Prestador"),
  )
  render-section(
    "Prestador / fornecedor",
    render-cell("CNPJ / CPF", data.issuer_cnpj + data.issuer_cpf),
    render-cell("Nome / nome empresarial", data.issuer_name, colspan: 2),
    render-cell("Inscrição municipal", data.issuer_registration),
    render-cell("Município / UF", join-values(" / ", data.issuer_city, data.issuer_state)),
    render-cell(
      "Endereço",
      join-values(", ", data.issuer_street, data.issuer_street_number, data.issuer_district),
      colspan: 2,
    ),
    render-cell("CEP", data.issuer_postal_code),
    render-cell("Telefone", data.issuer_phone),
    render-cell("E-mail", data.issuer_email, colspan: 2),
    render-cell("Simples Nacional", if data.simples_option == "3" { "Optante (ME/EPP)" } else { "Não optante" }),
  )
  if data.customer_cpf == "" {
    render-band("Tomador/adquirente da operação não identificado na NFS-e")
  } else {
    render-person("Tomador / adquirente", data.customer_cpf, data.customer_name)
  }
  if data.recipient_cpf == "" {
    render-band("O destinatário é o próprio tomador/adquirente da operação")
  } else {
    render-person("Destinatário da operação", data.recipient_cpf, data.recipient_name)
  }
  render-band("Intermediário da operação não identificado na NFS-e")
  render-section(
    "Serviço prestado",
    render-cell("Código nacional / municipal", join-values(" / ", data.national_code, data.municipal_code)),
    render-cell("Descrição do código", data.national_code_name),
    render-cell("Código da NBS", data.nbs_code),
    render-cell("Local da prestação", data.service_city),
    render-cell("Descrição do serviço", data.description, colspan: 4),
  )
  render-section(
    "Tributação municipal (ISSQN)",
    render-cell("Tipo de tributação", "Operação tributável"),
    render-cell("Município de incidência", data.iss_city),
    render-cell("Regime especial", if data.special_regime == "5" { "Profissional autônomo" } else { "Nenhum" }),
    render-cell("Retenção do ISSQN", "Não retido"),
    render-cell("Base de cálculo", data.iss_base),
    render-cell("Alíquota aplicada", data.iss_rate),
    render-cell("ISSQN apurado", data.iss_amount),
  )
  render-section(
    "Tributação IBS/CBS",
    render-cell("CST / classificação tributária", join-values(" / ", data.cst, data.ibs_cbs_code)),
    render-cell("Indicador da operação", data.operation_code),
    render-cell("IBS apurado", data.ibs_amount),
    render-cell("CBS apurada", data.cbs_amount),
  )
  render-section(
    "Valor total",
    render-cell("Valor do serviço", data.service_amount),
    render-cell("Total das retenções", data.withheld_amount),
    render-cell("Valor líquido da NFS-e", strong(data.net_amount)),
    render-cell("Valor líquido + IBS/CBS", data.total_amount),
  )
  render-section(
    "Informações complementares",
    render-cell(
      "Totais aproximados dos tributos cfe. Lei nº 12.741/2012",
      if data.simples_burden != "" [Simples Nacional: #data.simples_burden] else [
        Federais: #data.federal_burden\; Estaduais: #data.state_burden\; Municipais: #data.municipal_burden
      ],
      colspan: 4,
    ),
  )
})
