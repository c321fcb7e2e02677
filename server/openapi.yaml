openapi: 3.0.3
info:
  title: Enquadre API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: account_retrieve
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: account_partial_update
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /account-export:
    get:
      operationId: account_export_retrieve
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - account-export
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentExport'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: account_export_create
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - account-export
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentExport'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /account-export/link:
    post:
      operationId: account_export_link_create
      description: Return an address that serves the export for 10 minutes, without
        a token.
      tags:
      - account-export
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportLink'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /account/deletion:
    post:
      operationId: account_deletion_create
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: account_deletion_destroy
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /account/password:
    post:
      operationId: account_password_create
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /anamneses:
    get:
      operationId: anamneses_list
      description: A patient's latest anamnesis, followed by the earlier ones that
        were answered.
      parameters:
      - in: query
        name: patient
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - anamneses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Anamnesis'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: anamneses_create
      description: Creating an anamnesis issues its link, and invalidates the patient's
        previous one.
      tags:
      - anamneses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnamnesisRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Anamnesis'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /assessment-results:
    get:
      operationId: assessment_results_list
      description: A patient's results in one scale, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: patient
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: scale_id
        schema:
          type: string
          minLength: 1
          maxLength: 30
        required: true
      tags:
      - assessment-results
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssessmentScoreList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: assessment_results_create
      description: Scored answers to a scale. A result that is created here was answered
        in person.
      tags:
      - assessment-results
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssessmentResultRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssessmentResult'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /assessment-results/{id}:
    get:
      operationId: assessment_results_retrieve
      description: Scored answers to a scale. A result that is created here was answered
        in person.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - assessment-results
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssessmentResult'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: assessment_results_destroy
      description: Scored answers to a scale. A result that is created here was answered
        in person.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - assessment-results
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /assessment-results/latest:
    get:
      operationId: assessment_results_latest_list
      description: A patient's latest result in each scale, newest first.
      parameters:
      - in: query
        name: patient
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assessment-results
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AssessmentScore'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /assessments/invitations:
    get:
      operationId: assessments_invitations_list
      description: Links to scales. The list holds a patient's unanswered ones, at
        most one per scale.
      parameters:
      - in: query
        name: patient
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assessments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AssessmentInvitation'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: assessments_invitations_create
      description: Links to scales. The list holds a patient's unanswered ones, at
        most one per scale.
      tags:
      - assessments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssessmentInvitationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssessmentInvitation'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /assessments/invitations/{id}:
    delete:
      operationId: assessments_invitations_destroy
      description: Links to scales. The list holds a patient's unanswered ones, at
        most one per scale.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - assessments
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/password-reset:
    post:
      operationId: auth_password_reset_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/sign-in:
    post:
      operationId: auth_sign_in_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /calendar:
    get:
      operationId: calendar_retrieve
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - calendar
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarStatus'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: calendar_destroy
      description: Disconnect. The calendar and its events stay in Google.
      tags:
      - calendar
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /calendar/authorization:
    post:
      operationId: calendar_authorization_create
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - calendar
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CalendarAuthorizationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarAuthorization'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /calendar/sync:
    post:
      operationId: calendar_sync_create
      description: Start a sync in the background.
      tags:
      - calendar
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /certificate:
    get:
      operationId: certificate_retrieve
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - certificate
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: certificate_update
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - certificate
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CertificateUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: certificate_destroy
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - certificate
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cities:
    get:
      operationId: cities_list
      description: The 30 best matches among Brazil's municipalities.
      parameters:
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
        required: true
      tags:
      - cities
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/City'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /document-prefill:
    get:
      operationId: document_prefill_retrieve
      description: Return the inputs to ask for, and their suggested values.
      parameters:
      - in: query
        name: patient
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: template
        schema:
          enum:
          - contract
          - declaration
          - certificate
          type: string
          x-spec-enum-id: 3fc5e981c60ea01e
          minLength: 1
        required: true
      tags:
      - document-prefill
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrefillForm'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: document_prefill_create
      description: Return the text for a new document, and save the CPFs, CRP and
        address that were missing.
      tags:
      - document-prefill
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrefillInputsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrefilledBody'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /document-templates:
    get:
      operationId: document_templates_list
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - document-templates
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DocumentTemplate'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: document_templates_update
      description: Save the wording of one template, for the account's current language.
      tags:
      - document-templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentTemplateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentTemplate'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents:
    get:
      operationId: documents_list
      description: Only a draft can be changed or deleted.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: patient
        schema:
          type: string
          format: uuid
      - in: query
        name: state
        schema:
          enum:
          - draft
          - sent
          - signed
          - declined
          type: string
          x-spec-enum-id: e145c918ad86d88d
          minLength: 1
      tags:
      - documents
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDocumentSummaryList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: documents_create
      description: Only a draft can be changed or deleted.
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}:
    get:
      operationId: documents_retrieve
      description: Only a draft can be changed or deleted.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - documents
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: documents_partial_update
      description: Only a draft can be changed or deleted.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDocumentTextRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentText'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: documents_destroy
      description: Only a draft can be changed or deleted.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - documents
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}/pdf:
    get:
      operationId: documents_pdf_retrieve
      description: Return the final PDF or, while there is none, a watermarked preview.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - documents
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}/revoke-link:
    post:
      operationId: documents_revoke_link_create
      description: Make the document's open link unusable.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - documents
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}/send:
    post:
      operationId: documents_send_create
      description: Freeze and sign a draft, and send its link. For a sent document,
        replace the link.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentSendingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentUrl'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /documents/{id}/send-copy:
    post:
      operationId: documents_send_copy_create
      description: Send a new link to a signed document's PDF.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentSendingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentUrl'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance-entries:
    get:
      operationId: finance_entries_list
      description: The entries settled in `month`, the pending ones due in it, and
        earlier pending expenses.
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{1,2}$
        required: true
      tags:
      - finance-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FinanceEntry'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: finance_entries_create
      tags:
      - finance-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FinanceEntryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceEntry'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance-entries/{id}:
    get:
      operationId: finance_entries_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - finance-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceEntry'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: finance_entries_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - finance-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFinanceEntryRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceEntry'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: finance_entries_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - finance-entries
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance-entries/owed:
    get:
      operationId: finance_entries_owed_list
      description: The pending income of one patient.
      parameters:
      - in: query
        name: patient
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FinanceEntry'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance-entries/receivable:
    get:
      operationId: finance_entries_receivable_list
      description: All pending income, by due date.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - finance-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFinanceEntryList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance-reports:
    get:
      operationId: finance_reports_retrieve
      description: The report's totals, the patients that it names, and its latest
        delivery to the accountant.
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{1,2}$
        required: true
      tags:
      - finance-reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceReport'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance-reports/csv:
    get:
      operationId: finance_reports_csv_retrieve
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{1,2}$
        required: true
      tags:
      - finance-reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance-reports/pdf:
    get:
      operationId: finance_reports_pdf_retrieve
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{1,2}$
        required: true
      tags:
      - finance-reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance-settings:
    get:
      operationId: finance_settings_retrieve
      description: The Pix key and the accountant's address.
      tags:
      - finance-settings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceSettings'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: finance_settings_update
      description: The Pix key and the accountant's address.
      tags:
      - finance-settings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FinanceSettingsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceSettings'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance-summary:
    get:
      operationId: finance_summary_retrieve
      description: The figures of the monthly cards.
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{1,2}$
        required: true
      tags:
      - finance-summary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceSummary'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance-summary/patients:
    get:
      operationId: finance_summary_patients_list
      description: The receivable of each patient who owes anything, most overdue
        first.
      tags:
      - finance-summary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PatientBalance'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /finance-summary/sessions:
    get:
      operationId: finance_summary_sessions_list
      description: The open sessions that the month's projection counts, in start
        order.
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{1,2}$
        required: true
      tags:
      - finance-summary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ProjectedSession'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /formulations/{id}:
    get:
      operationId: formulations_retrieve
      description: A patient's formulation, addressed by the patient's id. Until it
        is written, it is blank revision 0.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - formulations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Formulation'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: formulations_update
      description: A patient's formulation, addressed by the patient's id. Until it
        is written, it is blank revision 0.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - formulations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FormulationEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /formulations/{id}/revisions:
    get:
      operationId: formulations_revisions_list
      description: The revisions before the current one, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - formulations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFormulationList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /history:
    get:
      operationId: history_retrieve
      description: A patient's timeline, newest first. It holds no clinical text.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 100
      - in: query
        name: patient
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - history
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryPage'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /holidays:
    get:
      operationId: holidays_list
      description: National holidays, with Carnaval and Corpus Christi as optional
        days.
      parameters:
      - in: query
        name: language
        schema:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 4d3f00420126cb6b
          minLength: 1
        required: true
      - in: query
        name: year
        schema:
          type: integer
          maximum: 2090
          minimum: 2000
        required: true
      tags:
      - holidays
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Holiday'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices:
    get:
      operationId: invoices_list
      description: NFS-e and health receipts, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInvoiceSummaryList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: invoices_create
      description: Issue the documents that the payments lack, and return only those.
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceIssueRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedInvoices'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}:
    get:
      operationId: invoices_retrieve
      description: NFS-e and health receipts, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/cancel:
    post:
      operationId: invoices_cancel_create
      description: NFS-e and health receipts, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceCancellationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/outcome:
    post:
      operationId: invoices_outcome_create
      description: Record what happened to a receipt, or to an NFS-e that was issued
        elsewhere.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceOutcomeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/pdf:
    get:
      operationId: invoices_pdf_retrieve
      description: NFS-e and health receipts, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/retry:
    post:
      operationId: invoices_retry_create
      description: NFS-e and health receipts, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/{id}/xml:
    get:
      operationId: invoices_xml_retrieve
      description: NFS-e and health receipts, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/xml:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invoices/preview:
    post:
      operationId: invoices_preview_create
      description: The documents of both kinds that the payments lack, and the data
        missing for them.
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentSelectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoicePreview'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /meetings:
    get:
      operationId: meetings_list
      description: Meetings, latest date first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: group
        schema:
          type: string
          format: uuid
      tags:
      - meetings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMeetingList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: meetings_create
      description: Meetings, latest date first.
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeetingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /meetings/{id}:
    get:
      operationId: meetings_retrieve
      description: Meetings, latest date first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - meetings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: meetings_partial_update
      description: Meetings, latest date first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeetingRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: meetings_destroy
      description: Meetings, latest date first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - meetings
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /meetings/upcoming:
    get:
      operationId: meetings_upcoming_list
      description: The first 10 meetings from the start of today, in the account's
        time zone.
      tags:
      - meetings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Meeting'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notes:
    get:
      operationId: notes_list
      description: Progress notes. A note is corrected by a new revision or a move,
        and is never deleted.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: patient
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProgressNoteList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: notes_create
      description: Progress notes. A note is corrected by a new revision or a move,
        and is never deleted.
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProgressNoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProgressNote'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notes/{id}:
    get:
      operationId: notes_retrieve
      description: Progress notes. A note is corrected by a new revision or a move,
        and is never deleted.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - notes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoteWithTranscript'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: notes_update
      description: Progress notes. A note is corrected by a new revision or a move,
        and is never deleted.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notes/{id}/move:
    post:
      operationId: notes_move_create
      description: Move a note that was written in the wrong patient's record. It
        loses its session.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteMoveRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notes/{id}/revisions:
    get:
      operationId: notes_revisions_list
      description: The revisions before the current one, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - notes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNoteRevisionList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notes/by-session:
    get:
      operationId: notes_by_session_list
      description: The latest note of each session of a month. It holds only ids,
        so the app may store it.
      parameters:
      - in: query
        name: month
        schema:
          type: integer
          maximum: 12
          minimum: 1
        required: true
      - in: query
        name: year
        schema:
          type: integer
          maximum: 2090
          minimum: 2000
        required: true
      tags:
      - notes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SessionNote'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notes/last-plan:
    get:
      operationId: notes_last_plan_retrieve
      description: The note whose treatment plan the session follows.
      parameters:
      - in: query
        name: session
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LastPlan'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notes/search:
    post:
      operationId: notes_search_create
      description: Search one patient's notes. It is a POST because URLs are logged,
        and the words are clinical.
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteSearchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoteSearchPage'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications:
    get:
      operationId: notifications_list
      description: Alerts for the account's owner, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/mark-read:
    post:
      operationId: notifications_mark_read_create
      description: Alerts for the account's owner, newest first.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/unread-count:
    get:
      operationId: notifications_unread_count_retrieve
      description: Alerts for the account's owner, newest first.
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /opinions:
    get:
      operationId: opinions_list
      description: Opinions, newest first. Those of one `case` are in chronological
        order.
      parameters:
      - in: query
        name: case
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - opinions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOpinionList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: opinions_create
      description: Opinions, newest first. Those of one `case` are in chronological
        order.
      tags:
      - opinions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpinionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Opinion'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /opinions/{id}:
    get:
      operationId: opinions_retrieve
      description: Opinions, newest first. Those of one `case` are in chronological
        order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - opinions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Opinion'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: opinions_partial_update
      description: Opinions, newest first. Those of one `case` are in chronological
        order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - opinions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOpinionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Opinion'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: opinions_destroy
      description: Opinions, newest first. Those of one `case` are in chronological
        order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - opinions
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /opinions/{id}/pdf:
    get:
      operationId: opinions_pdf_retrieve
      description: Opinions, newest first. Those of one `case` are in chronological
        order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - opinions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages:
    post:
      operationId: packages_create
      description: Creating a package creates its monthly installments.
      tags:
      - packages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PackageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Package'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/{id}:
    get:
      operationId: packages_retrieve
      description: Creating a package creates its monthly installments.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - packages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Package'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: packages_destroy
      description: Creating a package creates its monthly installments.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - packages
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/{id}/close:
    post:
      operationId: packages_close_create
      description: End the package early. One entry of `owed_amount` replaces its
        pending installments.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - packages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PackageClosingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Package'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/{id}/entries:
    get:
      operationId: packages_entries_list
      description: The installments, and the balance of a package that was closed
        early.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - packages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FinanceEntry'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/finished:
    get:
      operationId: packages_finished_list
      description: The packages that are used up or were closed early, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - packages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPackageList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/open:
    get:
      operationId: packages_open_list
      description: The packages with sessions left, oldest first.
      tags:
      - packages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Package'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /patient-import:
    post:
      operationId: patient_import_create
      description: Create the new patients of a CSV or XLSX. A replay finds only duplicates.
      parameters:
      - in: query
        name: has_reminder_consent
        schema:
          type: boolean
          default: false
        description: The user confirms that these patients agreed to WhatsApp reminders.
      - in: query
        name: is_month_first
        schema:
          type: boolean
          nullable: true
        description: The default is false, unless the dates prove otherwise.
      - in: query
        name: mapping
        schema:
          type: array
          items:
            enum:
            - name
            - last_name
            - phone
            - area_code
            - birth_date
            - email
            - cpf
            - default_price
            - notes
            - guardian_name
            - guardian_phone
            - guardian_cpf
            - ignored
            type: string
            x-spec-enum-id: 59aae76fd45ead6a
          maxItems: 100
        description: The field of each column, in order. The default comes from the
          headers.
      tags:
      - patient-import
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /patient-import/preview:
    post:
      operationId: patient_import_preview_create
      description: Report what importing a CSV or XLSX would do, and change nothing.
      parameters:
      - in: query
        name: is_month_first
        schema:
          type: boolean
          nullable: true
        description: The default is false, unless the dates prove otherwise.
      - in: query
        name: mapping
        schema:
          type: array
          items:
            enum:
            - name
            - last_name
            - phone
            - area_code
            - birth_date
            - email
            - cpf
            - default_price
            - notes
            - guardian_name
            - guardian_phone
            - guardian_cpf
            - ignored
            type: string
            x-spec-enum-id: 59aae76fd45ead6a
          maxItems: 100
        description: The field of each column, in order. The default comes from the
          headers.
      tags:
      - patient-import
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /patients:
    get:
      operationId: patients_list
      description: 'The list is not paginated: the app keeps all of it for offline
        search.'
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Patient'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: patients_create
      description: 'The list is not paginated: the app keeps all of it for offline
        search.'
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatientRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /patients/{patient_id}/data:
    delete:
      operationId: patients_data_destroy
      description: Erase the patient with the whole record. Erasing one that the account
        does not have succeeds.
      parameters:
      - in: path
        name: patient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /patients/{id}:
    patch:
      operationId: patients_partial_update
      description: 'The list is not paginated: the app keeps all of it for offline
        search.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPatientRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /patients/{id}/archive:
    post:
      operationId: patients_archive_create
      description: Patient actions that also change the patient's sessions.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArchiveRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /patients/{id}/reprice:
    post:
      operationId: patients_reprice_create
      description: Patient actions that also change the patient's sessions.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RepriceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /patients/{id}/restore:
    post:
      operationId: patients_restore_create
      description: Patient actions that also change the patient's sessions.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payments:
    get:
      operationId: payments_list
      description: The payments of one patient, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: patient
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPatientPaymentList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: payments_create
      description: Creating a payment settles entries. Deleting it makes them pending
        again.
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPaymentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewPayment'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payments/{id}:
    patch:
      operationId: payments_partial_update
      description: Creating a payment settles entries. Deleting it makes them pending
        again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPaymentRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: payments_destroy
      description: Creating a payment settles entries. Deleting it makes them pending
        again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - payments
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payments/{id}/entries:
    get:
      operationId: payments_entries_list
      description: The entries that the payment settled.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - payments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FinanceEntry'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payments/{id}/statement:
    get:
      operationId: payments_statement_retrieve
      description: The patient's statement for reimbursement.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: includes_whole_month
        schema:
          type: boolean
          default: false
        description: Adds the patient's other payments of the same month.
      tags:
      - payments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /receipt-files:
    get:
      operationId: receipt_files_list
      description: The files that have receipts waiting for import, oldest first.
      tags:
      - receipt-files
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/WaitingReceiptFile'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /receipt-files/{id}:
    get:
      operationId: receipt_files_retrieve
      description: Files to import into Receita Saúde.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - receipt-files
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceiptFile'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /receipt-files/{id}/confirm-import:
    post:
      operationId: receipt_files_confirm_import_create
      description: Files to import into Receita Saúde.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - receipt-files
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /receipt-files/{id}/email:
    post:
      operationId: receipt_files_email_create
      description: Files to import into Receita Saúde.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - receipt-files
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptFileEmailRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /receipt-files/{id}/export:
    post:
      operationId: receipt_files_export_create
      description: Files to import into Receita Saúde.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - receipt-files
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /record-exports:
    post:
      operationId: record_exports_create
      description: Return a patient's record as a PDF, and log the export once for
        each `id`.
      tags:
      - record-exports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordExportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recordings:
    post:
      operationId: recordings_create
      description: Session recordings. Deleting one discards its audio and draft,
        and keeps its state.
      tags:
      - recordings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recording'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recordings/{id}:
    get:
      operationId: recordings_retrieve
      description: Session recordings. Deleting one discards its audio and draft,
        and keeps its state.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - recordings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recording'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: recordings_destroy
      description: Session recordings. Deleting one discards its audio and draft,
        and keeps its state.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - recordings
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recordings/{id}/approval:
    post:
      operationId: recordings_approval_create
      description: Save the four fields and the transcript as one progress note.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - recordings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SummaryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recording'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recordings/{id}/audio:
    put:
      operationId: recordings_audio_update
      description: Store the whole ADTS, WebM or WAV file, or its next part. Resume
        at `received_byte_count`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: offset
        schema:
          type: integer
          minimum: 0
          default: 0
        description: Position of the body in the file.
      tags:
      - recordings
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recording'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recordings/{id}/summary-retry:
    post:
      operationId: recordings_summary_retry_create
      description: Summarize the stored transcript again, after a failure.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - recordings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recording'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recordings/overview:
    get:
      operationId: recordings_overview_retrieve
      description: The newest recordings that are in progress, await review or were
        recently discarded.
      tags:
      - recordings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecordingOverview'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reminder-settings:
    get:
      operationId: reminder_settings_retrieve
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - reminder-settings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReminderSettings'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: reminder_settings_partial_update
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - reminder-settings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedReminderSettingsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReminderSettings'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reminders:
    get:
      operationId: reminders_list
      description: A session's reminder log. Creating a reminder resends one that
        was not delivered.
      parameters:
      - in: query
        name: session
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reminders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Reminder'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: reminders_create
      description: A session's reminder log. Creating a reminder resends one that
        was not delivered.
      tags:
      - reminders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReminderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reminder'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /report-deliveries:
    post:
      operationId: report_deliveries_create
      description: Creating a delivery e-mails the month's report to the accountant,
        and returns the outcome.
      tags:
      - report-deliveries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportDeliveryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportDelivery'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /risk-flags:
    get:
      operationId: risk_flags_list
      description: The open flags of all patients, oldest first.
      tags:
      - risk-flags
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RiskFlag'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /risk-flags/{id}:
    get:
      operationId: risk_flags_retrieve
      description: The answers that raised the flag, in `language`. It holds no score.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: language
        schema:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 4d3f00420126cb6b
          minLength: 1
        required: true
      tags:
      - risk-flags
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RiskFlagDetail'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /risk-flags/{id}/acknowledge:
    post:
      operationId: risk_flags_acknowledge_create
      description: Flags are available on every plan, so that a downgrade never hides
        an open one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - risk-flags
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /scales:
    get:
      operationId: scales_list
      description: Every scale, with its texts in `language`.
      parameters:
      - in: query
        name: language
        schema:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 4d3f00420126cb6b
          minLength: 1
        required: true
      tags:
      - scales
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Scale'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /schedule-preview:
    get:
      operationId: schedule_preview_retrieve
      description: What a session or series would overlap, and the holidays that it
        would fall on.
      parameters:
      - in: query
        name: duration_minutes
        schema:
          type: integer
          maximum: 240
          minimum: 15
        required: true
      - in: query
        name: edited_session_id
        schema:
          type: string
          format: uuid
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - in: query
        name: language
        schema:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 4d3f00420126cb6b
          minLength: 1
        required: true
      - in: query
        name: occurrence_count
        schema:
          type: integer
          maximum: 52
          minimum: 1
      - in: query
        name: rule
        schema:
          enum:
          - weekly
          - biweekly
          - monthly
          type: string
          x-spec-enum-id: 2911be89e51e7567
          minLength: 1
      - in: query
        name: skips_holidays
        schema:
          type: boolean
      - in: query
        name: start
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - schedule-preview
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SchedulePreview'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /series:
    post:
      operationId: series_create
      description: Creating a series creates its sessions. The first one has the series'
        id.
      tags:
      - series
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeriesRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Series'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /series/{id}:
    get:
      operationId: series_retrieve
      description: Creating a series creates its sessions. The first one has the series'
        id.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - series
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Series'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /series/{id}/renewal:
    post:
      operationId: series_renewal_create
      description: Creating a series creates its sessions. The first one has the series'
        id.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - series
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeriesRenewalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Series'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /session-charges:
    post:
      operationId: session_charges_create
      description: Charge each session that has no charge. An open session is charged
        in advance.
      tags:
      - session-charges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSessionChargesRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /session-charges/{id}:
    get:
      operationId: session_charges_retrieve
      description: A session's entry or package use, by the session's id. Deleting
        it never removes received money.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - session-charges
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionCharge'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: session_charges_destroy
      description: A session's entry or package use, by the session's id. Deleting
        it never removes received money.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - session-charges
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sessions:
    get:
      operationId: sessions_list
      description: Sessions. Days are cut in the account's time zone.
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: sessions_create
      description: Sessions. Days are cut in the account's time zone.
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sessions/{id}:
    get:
      operationId: sessions_retrieve
      description: Sessions. Days are cut in the account's time zone.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: sessions_partial_update
      description: Sessions. Days are cut in the account's time zone.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSessionEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sessions/{id}/status:
    post:
      operationId: sessions_status_create
      description: Sessions. Days are cut in the account's time zone.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StatusChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sessions/cancel:
    post:
      operationId: sessions_cancel_create
      description: Cancel the open sessions among `session_ids`.
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionIdsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sessions/reopen:
    post:
      operationId: sessions_reopen_create
      description: Undo done, missed or cancelled for each of `session_ids`.
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionIdsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sessions/unresolved:
    get:
      operationId: sessions_unresolved_retrieve
      description: The latest 100 sessions that have ended and are still open.
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnresolvedSessions'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sessions/upcoming:
    get:
      operationId: sessions_upcoming_list
      description: The next start and the number of future sessions of each patient
        who has any.
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/UpcomingSummary'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /supervision-cases:
    get:
      operationId: supervision_cases_list
      description: Cases, most recently written first. Deleting a case deletes its
        opinions.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - supervision-cases
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSupervisionCaseList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: supervision_cases_create
      description: Cases, most recently written first. Deleting a case deletes its
        opinions.
      tags:
      - supervision-cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SupervisionCaseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupervisionCase'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /supervision-cases/{id}:
    get:
      operationId: supervision_cases_retrieve
      description: Cases, most recently written first. Deleting a case deletes its
        opinions.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - supervision-cases
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupervisionCase'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: supervision_cases_partial_update
      description: Cases, most recently written first. Deleting a case deletes its
        opinions.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - supervision-cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSupervisionCaseRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupervisionCase'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: supervision_cases_destroy
      description: Cases, most recently written first. Deleting a case deletes its
        opinions.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - supervision-cases
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /supervision-groups:
    get:
      operationId: supervision_groups_list
      description: 'Groups. The list is not paginated: names are encrypted, so the
        app sorts them.'
      tags:
      - supervision-groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SupervisionGroup'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: supervision_groups_create
      description: 'Groups. The list is not paginated: names are encrypted, so the
        app sorts them.'
      tags:
      - supervision-groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SupervisionGroupRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupervisionGroup'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /supervision-groups/{id}:
    get:
      operationId: supervision_groups_retrieve
      description: 'Groups. The list is not paginated: names are encrypted, so the
        app sorts them.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - supervision-groups
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupervisionGroup'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: supervision_groups_partial_update
      description: 'Groups. The list is not paginated: names are encrypted, so the
        app sorts them.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - supervision-groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSupervisionGroupRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupervisionGroup'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: supervision_groups_destroy
      description: 'Groups. The list is not paginated: names are encrypted, so the
        app sorts them.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - supervision-groups
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tax-settings:
    get:
      operationId: tax_settings_retrieve
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - tax-settings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaxSettings'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: tax_settings_update
      description: Enters the account scope here, because DRF authenticates after
        the middleware has run.
      tags:
      - tax-settings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaxSettingsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaxSettings'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /time-off:
    get:
      operationId: time_off_list
      description: The periods that have not ended.
      tags:
      - time-off
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TimeOff'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: time_off_create
      description: Time off affects later series renewals. `POST /sessions/cancel`
        cancels the existing sessions.
      tags:
      - time-off
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimeOffRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeOff'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /time-off/{id}:
    delete:
      operationId: time_off_destroy
      description: Time off affects later series renewals. `POST /sessions/cancel`
        cancels the existing sessions.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - time-off
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /uncovered-payments:
    get:
      operationId: uncovered_payments_list
      description: Received income that lacks an NFS-e or a health receipt.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: kind
        schema:
          enum:
          - nfse
          - health_receipt
          type: string
          x-spec-enum-id: 562187e6b2ed629e
          minLength: 1
        description: The document that is lacking. The default is either.
      tags:
      - uncovered-payments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUncoveredPaymentList'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /uncovered-payments/ids:
    get:
      operationId: uncovered_payments_ids_retrieve
      description: The ids of the latest 5,000, which is the most that one request
        can issue.
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - nfse
          - health_receipt
          type: string
          x-spec-enum-id: 562187e6b2ed629e
          minLength: 1
        description: The document that is lacking. The default is either.
      tags:
      - uncovered-payments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentSelection'
          description: ''
        4XX:
          description: Refused request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        owner_email:
          type: string
          format: email
          readOnly: true
        name:
          type: string
          maxLength: 120
        reg_number:
          type: string
          maxLength: 20
        cpf:
          type: string
        plan:
          enum:
          - basic
          - performance
          type: string
          x-spec-enum-id: de6dc4944fb51542
          readOnly: true
        calendar_linked:
          type: boolean
          readOnly: true
        time_zone:
          type: string
          maxLength: 64
        language:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 4d3f00420126cb6b
        deletion_requested_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        purge_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - calendar_linked
      - cpf
      - created_at
      - deletion_requested_at
      - id
      - language
      - name
      - owner_email
      - plan
      - purge_at
      - reg_number
      - time_zone
    AccountExport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          enum:
          - pending
          - running
          - ready
          - failed
          type: string
          x-spec-enum-id: ec929ee72c8686b3
        progress_percent:
          type: integer
          maximum: 32767
          minimum: 0
        byte_count:
          type: integer
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        expires_at:
          type: string
          format: date-time
          nullable: true
      required:
      - byte_count
      - created_at
      - expires_at
      - id
      - progress_percent
      - state
    Anamnesis:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        kind:
          enum:
          - adult
          - child
          type: string
          x-spec-enum-id: c26bb8c1eef08b41
          readOnly: true
        link:
          allOf:
          - $ref: '#/components/schemas/PatientLink'
          readOnly: true
        sections:
          type: array
          items:
            $ref: '#/components/schemas/AnamnesisSection'
          readOnly: true
          nullable: true
        url:
          type: string
          readOnly: true
          nullable: true
          description: Only in the response that issued the link.
      required:
      - id
      - kind
      - link
      - patient
      - sections
      - url
    AnamnesisAnswer:
      type: object
      properties:
        name:
          type: string
        question:
          type: string
        answer:
          type: string
        indicates_risk:
          type: boolean
      required:
      - answer
      - indicates_risk
      - name
      - question
    AnamnesisAnswerRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
        question:
          type: string
          minLength: 1
        answer:
          type: string
        indicates_risk:
          type: boolean
      required:
      - answer
      - indicates_risk
      - name
      - question
    AnamnesisRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        sends_on_whatsapp:
          type: boolean
          writeOnly: true
      required:
      - id
      - patient
      - sends_on_whatsapp
    AnamnesisSection:
      type: object
      properties:
        title:
          type: string
        answers:
          type: array
          items:
            $ref: '#/components/schemas/AnamnesisAnswer'
      required:
      - answers
      - title
    AnamnesisSectionRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
        answers:
          type: array
          items:
            $ref: '#/components/schemas/AnamnesisAnswerRequest'
      required:
      - answers
      - title
    ArchiveRequest:
      type: object
      properties:
        cancels_future_sessions:
          type: boolean
      required:
      - cancels_future_sessions
    AssessmentEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the session, note, document or other row.
        occurred_at:
          type: string
          format: date-time
        event_kind:
          enum:
          - assessment
          type: string
          x-spec-enum-id: dab7d791cb72a035
        detail:
          type: string
          description: The scale's short name.
      required:
      - detail
      - event_kind
      - id
      - occurred_at
    AssessmentInvitation:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        scale_id:
          type: string
          maxLength: 30
        link:
          allOf:
          - $ref: '#/components/schemas/PatientLink'
          readOnly: true
        url:
          type: string
          readOnly: true
          nullable: true
      required:
      - id
      - link
      - scale_id
      - url
    AssessmentInvitationRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
          writeOnly: true
        scale_id:
          type: string
          minLength: 1
          maxLength: 30
        sends_on_whatsapp:
          type: boolean
          writeOnly: true
      required:
      - id
      - patient
      - scale_id
      - sends_on_whatsapp
    AssessmentResult:
      type: object
      description: '`answers` holds the chosen option''s value by item id.'
      properties:
        id:
          type: string
          format: uuid
        scale_id:
          type: string
          maxLength: 30
        score:
          type: integer
          readOnly: true
        band:
          type: string
          readOnly: true
        source:
          enum:
          - link
          - in_person
          type: string
          x-spec-enum-id: aaa3afb7c255ff19
          readOnly: true
        taken_at:
          type: string
          format: date-time
        patient:
          type: string
          format: uuid
        answers:
          type: object
          additionalProperties:
            type: integer
        previous_score:
          type: integer
          nullable: true
          readOnly: true
        risk_acknowledged_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - answers
      - band
      - id
      - patient
      - previous_score
      - risk_acknowledged_at
      - scale_id
      - score
      - source
      - taken_at
    AssessmentResultRequest:
      type: object
      description: '`answers` holds the chosen option''s value by item id.'
      properties:
        id:
          type: string
          format: uuid
        scale_id:
          type: string
          minLength: 1
          maxLength: 30
        taken_at:
          type: string
          format: date-time
        patient:
          type: string
          format: uuid
        answers:
          type: object
          additionalProperties:
            type: integer
      required:
      - answers
      - id
      - patient
      - scale_id
      - taken_at
    AssessmentScore:
      type: object
      description: A result without its answers.
      properties:
        id:
          type: string
          format: uuid
        scale_id:
          type: string
          maxLength: 30
        score:
          type: integer
          readOnly: true
        band:
          type: string
          readOnly: true
        source:
          enum:
          - link
          - in_person
          type: string
          x-spec-enum-id: aaa3afb7c255ff19
          readOnly: true
        taken_at:
          type: string
          format: date-time
      required:
      - band
      - id
      - scale_id
      - score
      - source
      - taken_at
    CalendarAuthorization:
      type: object
      properties:
        consent_url:
          type: string
          readOnly: true
      required:
      - consent_url
    CalendarAuthorizationRequest:
      type: object
      properties:
        return_url:
          type: string
          writeOnly: true
          minLength: 1
          description: The callback redirects here, with result=connected, refused,
            expired or failed.
          maxLength: 200
          pattern: ^[a-z]+://[A-Za-z0-9._:/-]*$
      required:
      - return_url
    CalendarStatus:
      type: object
      properties:
        is_available:
          type: boolean
          description: False if the server has no Google credentials.
        status:
          enum:
          - connected
          - disconnected
          - revoked
          - calendar_deleted
          type: string
          x-spec-enum-id: 3191e557a6a086af
        is_syncing:
          type: boolean
          description: True while a sync that the user asked for is pending.
        problem:
          enum:
          - unavailable
          - rate_limited
          - rejected
          - null
          type: string
          x-spec-enum-id: b00b47cc646c9697
          nullable: true
        last_synced_at:
          type: string
          format: date-time
          nullable: true
        future_event_count:
          type: integer
      required:
      - future_event_count
      - is_available
      - is_syncing
      - last_synced_at
      - problem
      - status
    CategoryTotal:
      type: object
      properties:
        category:
          enum:
          - session
          - package
          - assessment
          - supervision
          - teaching
          - rent
          - utilities
          - council_dues
          - training
          - supplies
          - software
          - accounting
          - taxes
          - other
          type: string
          x-spec-enum-id: 94da74c57710f87a
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
      required:
      - amount
      - category
    Certificate:
      type: object
      properties:
        state:
          enum:
          - missing
          - valid
          - expired
          type: string
          x-spec-enum-id: f08a04ed22f5b68d
        details:
          allOf:
          - $ref: '#/components/schemas/CertificateDetails'
          nullable: true
      required:
      - details
      - state
    CertificateDetails:
      type: object
      properties:
        holder_name:
          type: string
        issuer_name:
          type: string
        expires_at:
          type: string
          format: date-time
      required:
      - expires_at
      - holder_name
      - issuer_name
    CertificateUploadRequest:
      type: object
      properties:
        file:
          type: string
          minLength: 1
          description: The PKCS#12 file, in base64.
          maxLength: 80000
        password:
          type: string
          maxLength: 256
      required:
      - file
      - password
    City:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        state:
          type: string
      required:
      - code
      - name
      - state
    CredentialsRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
    CurrentExport:
      type: object
      properties:
        export:
          allOf:
          - $ref: '#/components/schemas/AccountExport'
          nullable: true
      required:
      - export
    Document:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        template:
          enum:
          - contract
          - declaration
          - certificate
          type: string
          x-spec-enum-id: 3fc5e981c60ea01e
        body:
          type: string
          maxLength: 30000
        has_recording_clause:
          type: boolean
        status:
          enum:
          - draft
          - sent
          - signed
          - declined
          - revoked
          - expired
          - not_delivered
          type: string
          x-spec-enum-id: de98fd4c4aecb179
          readOnly: true
        content:
          allOf:
          - $ref: '#/components/schemas/DocumentContent'
          readOnly: true
        unfilled_blank:
          type: string
          nullable: true
          readOnly: true
          description: A part of `body` that prevents sending.
        link:
          allOf:
          - $ref: '#/components/schemas/PatientLink'
          readOnly: true
          nullable: true
        email:
          allOf:
          - $ref: '#/components/schemas/LinkEmail'
          readOnly: true
          nullable: true
        is_mail_available:
          type: boolean
          readOnly: true
        has_final_pdf:
          type: boolean
          readOnly: true
        state:
          enum:
          - draft
          - sent
          - signed
          - declined
          type: string
          x-spec-enum-id: e145c918ad86d88d
          readOnly: true
        sent_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        content_sha256:
          type: string
          readOnly: true
        signed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        declined_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        signer_name:
          type: string
          readOnly: true
        signer_ip:
          type: string
          readOnly: true
        is_recording_authorized:
          type: boolean
          readOnly: true
        has_pades_signature:
          type: boolean
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - content
      - content_sha256
      - created_at
      - declined_at
      - email
      - has_final_pdf
      - has_pades_signature
      - has_recording_clause
      - id
      - is_mail_available
      - is_recording_authorized
      - link
      - patient
      - sent_at
      - signed_at
      - signer_ip
      - signer_name
      - state
      - status
      - template
      - unfilled_blank
    DocumentContent:
      type: object
      properties:
        title:
          type: string
        paragraphs:
          type: array
          items:
            $ref: '#/components/schemas/DocumentParagraph'
        recording_clause:
          type: array
          items:
            $ref: '#/components/schemas/DocumentParagraph'
        dateline:
          type: string
        author_name:
          type: string
        author_registration:
          type: string
        signature_statement:
          type: string
          description: Empty for a draft.
      required:
      - author_name
      - author_registration
      - dateline
      - paragraphs
      - recording_clause
      - signature_statement
      - title
    DocumentEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the session, note, document or other row.
        occurred_at:
          type: string
          format: date-time
        event_kind:
          enum:
          - document_sent
          - document_signed
          - document_declined
          type: string
          x-spec-enum-id: d57f67a4bdbf8309
        detail:
          enum:
          - contract
          - declaration
          - certificate
          type: string
          x-spec-enum-id: 3fc5e981c60ea01e
      required:
      - detail
      - event_kind
      - id
      - occurred_at
    DocumentParagraph:
      type: object
      properties:
        text:
          type: string
        is_heading:
          type: boolean
      required:
      - is_heading
      - text
    DocumentRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        template:
          enum:
          - contract
          - declaration
          - certificate
          type: string
          x-spec-enum-id: 3fc5e981c60ea01e
        body:
          type: string
          minLength: 1
          maxLength: 30000
        has_recording_clause:
          type: boolean
      required:
      - body
      - id
      - patient
      - template
    DocumentSendingRequest:
      type: object
      properties:
        request_id:
          type: string
          format: uuid
          description: A repeated request has the same id, and sends nothing.
        sends_on_whatsapp:
          type: boolean
      required:
      - request_id
      - sends_on_whatsapp
    DocumentSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        template:
          enum:
          - contract
          - declaration
          - certificate
          type: string
          x-spec-enum-id: 3fc5e981c60ea01e
        created_at:
          type: string
          format: date-time
          readOnly: true
        status:
          enum:
          - draft
          - sent
          - signed
          - declined
          - revoked
          - expired
          - not_delivered
          type: string
          x-spec-enum-id: de98fd4c4aecb179
      required:
      - created_at
      - id
      - patient
      - status
      - template
    DocumentTemplate:
      type: object
      properties:
        template:
          enum:
          - contract
          - declaration
          - certificate
          type: string
          x-spec-enum-id: 3fc5e981c60ea01e
        text:
          type: string
          maxLength: 30000
        standard_text:
          type: string
          readOnly: true
        placeholders:
          type: array
          items:
            type: string
          readOnly: true
      required:
      - placeholders
      - standard_text
      - template
      - text
    DocumentTemplateRequest:
      type: object
      properties:
        template:
          enum:
          - contract
          - declaration
          - certificate
          type: string
          x-spec-enum-id: 3fc5e981c60ea01e
        text:
          type: string
          minLength: 1
          maxLength: 30000
      required:
      - template
      - text
    DocumentText:
      type: object
      properties:
        body:
          type: string
          maxLength: 30000
        has_recording_clause:
          type: boolean
      required:
      - body
      - has_recording_clause
    DocumentUrl:
      type: object
      properties:
        url:
          type: string
          nullable: true
          description: Null for a repeated request.
      required:
      - url
    EntryPayment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Ignored when the entry already has a payment.
        date:
          type: string
          format: date
        method:
          enum:
          - pix
          - card
          - cash
          - transfer
          type: string
          x-spec-enum-id: eb5eac2f3722ebc5
        is_locked:
          type: boolean
          readOnly: true
      required:
      - date
      - id
      - is_locked
      - method
    EntryPaymentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Ignored when the entry already has a payment.
        date:
          type: string
          format: date
        method:
          enum:
          - pix
          - card
          - cash
          - transfer
          type: string
          x-spec-enum-id: eb5eac2f3722ebc5
      required:
      - date
      - id
      - method
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        field_errors:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
      required:
      - code
      - field_errors
      - message
    ExportLink:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    FieldError:
      type: object
      properties:
        field:
          type: string
          description: Nested fields are joined with dots.
        code:
          type: string
        params:
          type: object
          additionalProperties:
            type: string
      required:
      - code
      - field
      - params
    FinanceEntry:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - income
          - expense
          type: string
          x-spec-enum-id: 0051e97082791f1b
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        due_date:
          type: string
          format: date
        category:
          enum:
          - session
          - package
          - assessment
          - supervision
          - teaching
          - rent
          - utilities
          - council_dues
          - training
          - supplies
          - software
          - accounting
          - taxes
          - other
          type: string
          x-spec-enum-id: 94da74c57710f87a
        description:
          type: string
          maxLength: 120
        method:
          enum:
          - pix
          - card
          - cash
          - transfer
          type: string
          x-spec-enum-id: eb5eac2f3722ebc5
        patient:
          type: string
          format: uuid
          nullable: true
        session:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        package:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        installment_number:
          type: integer
          readOnly: true
          nullable: true
        payment:
          allOf:
          - $ref: '#/components/schemas/EntryPayment'
          nullable: true
          description: Null while the entry is pending.
        status:
          enum:
          - pending
          - received
          - paid
          type: string
          x-spec-enum-id: 1ea7f9a29478318d
          readOnly: true
        session_start:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        session_status:
          enum:
          - scheduled
          - confirmed
          - reschedule_requested
          - no_answer
          - done
          - missed
          - cancelled
          - null
          type: string
          x-spec-enum-id: 36095522e0ccba26
          readOnly: true
          nullable: true
        installment_count:
          type: integer
          readOnly: true
          nullable: true
      required:
      - amount
      - category
      - description
      - due_date
      - id
      - installment_count
      - installment_number
      - method
      - package
      - patient
      - payment
      - session
      - session_start
      - session_status
      - status
      - type
    FinanceEntryRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - income
          - expense
          type: string
          x-spec-enum-id: 0051e97082791f1b
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        due_date:
          type: string
          format: date
        category:
          enum:
          - session
          - package
          - assessment
          - supervision
          - teaching
          - rent
          - utilities
          - council_dues
          - training
          - supplies
          - software
          - accounting
          - taxes
          - other
          type: string
          x-spec-enum-id: 94da74c57710f87a
        description:
          type: string
          maxLength: 120
        method:
          enum:
          - pix
          - card
          - cash
          - transfer
          type: string
          x-spec-enum-id: eb5eac2f3722ebc5
        patient:
          type: string
          format: uuid
          nullable: true
        payment:
          allOf:
          - $ref: '#/components/schemas/EntryPaymentRequest'
          nullable: true
          description: Null while the entry is pending.
      required:
      - amount
      - category
      - due_date
      - id
      - payment
      - type
    FinanceReport:
      type: object
      properties:
        totals:
          $ref: '#/components/schemas/ReportTotals'
        patient_ids:
          type: array
          items:
            type: string
            format: uuid
        last_delivery:
          allOf:
          - $ref: '#/components/schemas/ReportDelivery'
          nullable: true
      required:
      - last_delivery
      - patient_ids
      - totals
    FinanceSettings:
      type: object
      properties:
        pix_key_type:
          enum:
          - cpf
          - cnpj
          - phone
          - email
          - random
          type: string
          x-spec-enum-id: 84196fd358f807e2
        pix_key:
          type: string
          maxLength: 77
        pix_city:
          type: string
          maxLength: 60
        accountant_email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        is_mail_available:
          type: boolean
          readOnly: true
      required:
      - accountant_email
      - is_mail_available
      - pix_city
      - pix_key
      - pix_key_type
    FinanceSettingsRequest:
      type: object
      properties:
        pix_key_type:
          enum:
          - cpf
          - cnpj
          - phone
          - email
          - random
          type: string
          x-spec-enum-id: 84196fd358f807e2
        pix_key:
          type: string
          maxLength: 77
        pix_city:
          type: string
          maxLength: 60
        accountant_email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
      required:
      - accountant_email
      - pix_city
      - pix_key
      - pix_key_type
    FinanceSummary:
      type: object
      properties:
        received_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
          description: Income whose payment date is in the month.
        received_entry_count:
          type: integer
        receivable_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
          description: All pending income, whatever its due date.
        overdue_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
          description: The part of the receivable that was due before today.
        later_months_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
          description: The part that is due after the month, and not overdue.
        open_session_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
          description: The month's open sessions with no entry and no package.
        projected_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
          description: Received, plus receivable, plus open sessions.
        paid_expense_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
        pending_expense_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
          description: Pending expenses that are due by the month's end.
        balance:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
          description: Received, minus paid expenses.
      required:
      - balance
      - later_months_amount
      - open_session_amount
      - overdue_amount
      - paid_expense_amount
      - pending_expense_amount
      - projected_amount
      - receivable_amount
      - received_amount
      - received_entry_count
    Formulation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        revision_id:
          type: string
          format: uuid
          readOnly: true
        revision_number:
          type: integer
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        body:
          type: string
          maxLength: 100000
      required:
      - body
      - id
      - revision_id
      - revision_number
      - updated_at
    FormulationEditRequest:
      type: object
      properties:
        revision_id:
          type: string
          format: uuid
          description: A new id. Repeating the request changes nothing.
        base_revision_id:
          type: string
          format: uuid
          description: The edited revision. 412 unless it is the current one.
        body:
          type: string
          minLength: 1
          maxLength: 100000
        conflicting_text:
          $ref: '#/components/schemas/FormulationTextRequest'
      required:
      - base_revision_id
      - body
      - revision_id
    FormulationTextRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 100000
      required:
      - body
    HistoryEvent:
      oneOf:
      - $ref: '#/components/schemas/SessionEvent'
      - $ref: '#/components/schemas/NoteEvent'
      - $ref: '#/components/schemas/RecordEvent'
      - $ref: '#/components/schemas/AssessmentEvent'
      - $ref: '#/components/schemas/DocumentEvent'
      - $ref: '#/components/schemas/PaymentEvent'
    HistoryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEvent'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    Holiday:
      type: object
      properties:
        date:
          type: string
          format: date
        name:
          type: string
        is_optional:
          type: boolean
      required:
      - date
      - is_optional
      - name
    ImportCellError:
      type: object
      properties:
        field:
          enum:
          - name
          - last_name
          - phone
          - area_code
          - birth_date
          - email
          - cpf
          - default_price
          - notes
          - guardian_name
          - guardian_phone
          - guardian_cpf
          - ignored
          type: string
          x-spec-enum-id: 59aae76fd45ead6a
        problem:
          enum:
          - missing
          - invalid
          - too_long
          - rounded
          type: string
          x-spec-enum-id: 380f70ba8c0ea988
        excerpt:
          type: string
      required:
      - excerpt
      - field
      - problem
    ImportColumn:
      type: object
      properties:
        header:
          type: string
        sample:
          type: string
        field:
          enum:
          - name
          - last_name
          - phone
          - area_code
          - birth_date
          - email
          - cpf
          - default_price
          - notes
          - guardian_name
          - guardian_phone
          - guardian_cpf
          - ignored
          type: string
          x-spec-enum-id: 59aae76fd45ead6a
      required:
      - field
      - header
      - sample
    ImportDuplicate:
      type: object
      properties:
        name:
          type: string
        row_number:
          type: integer
          nullable: true
          description: Null for a patient of the account.
      required:
      - name
      - row_number
    ImportPreview:
      type: object
      properties:
        sheet_name:
          type: string
          description: Empty unless the file has other sheets with data.
        is_month_first:
          type: boolean
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
      required:
      - columns
      - is_month_first
      - rows
      - sheet_name
    ImportResult:
      type: object
      properties:
        imported_count:
          type: integer
      required:
      - imported_count
    ImportRow:
      type: object
      properties:
        number:
          type: integer
        name:
          type: string
        status:
          enum:
          - new
          - duplicate
          - invalid
          type: string
          x-spec-enum-id: 6ad769a68790cb3f
        patient:
          allOf:
          - $ref: '#/components/schemas/ImportedPatient'
          nullable: true
        duplicate_of:
          allOf:
          - $ref: '#/components/schemas/ImportDuplicate'
          nullable: true
        cell_errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportCellError'
      required:
      - cell_errors
      - duplicate_of
      - name
      - number
      - patient
      - status
    ImportedPatient:
      type: object
      properties:
        phone:
          type: string
          maxLength: 16
        birth_date:
          type: string
          format: date
          nullable: true
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        cpf:
          type: string
        default_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        notes:
          type: string
          maxLength: 5000
        guardian_name:
          type: string
          maxLength: 120
        guardian_phone:
          type: string
          maxLength: 16
        guardian_cpf:
          type: string
      required:
      - birth_date
      - cpf
      - default_price
      - email
      - guardian_cpf
      - guardian_name
      - guardian_phone
      - notes
      - phone
    Invoice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - nfse
          - health_receipt
          type: string
          x-spec-enum-id: 562187e6b2ed629e
        state:
          enum:
          - queued
          - issued
          - rejected
          - cancelling
          - cancelled
          type: string
          x-spec-enum-id: 8d72076624176885
        is_external:
          type: boolean
        number:
          type: string
          maxLength: 20
        payer_name:
          type: string
          maxLength: 120
        patient_name:
          type: string
          maxLength: 120
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        date:
          type: string
          format: date
        error_reason:
          enum:
          - cancellation_not_allowed
          - certificate
          - city_not_supported
          - customer_cpf
          - import_failed
          - issuer_not_registered
          - municipal_registration
          - series_in_use
          - service_unavailable
          - tax_codes
          - tax_regime
          - other
          - ''
          type: string
          x-spec-enum-id: 2a4cd29d749db9d6
        receipt_file:
          type: string
          format: uuid
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        payments:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        payer_cpf:
          type: string
        patient:
          type: string
          format: uuid
          nullable: true
        patient_cpf:
          type: string
        description:
          type: string
        access_key:
          type: string
          maxLength: 50
        error_detail:
          type: string
        cancellation_reason:
          enum:
          - issuing_error
          - service_not_provided
          - other
          - ''
          type: string
          x-spec-enum-id: 95e21b8416b2d8b4
        cancellation_note:
          type: string
      required:
      - access_key
      - amount
      - cancellation_note
      - cancellation_reason
      - created_at
      - date
      - description
      - error_detail
      - error_reason
      - id
      - is_external
      - kind
      - number
      - patient
      - patient_cpf
      - patient_name
      - payer_cpf
      - payer_name
      - payments
      - receipt_file
      - state
    InvoiceCancellationRequest:
      type: object
      properties:
        reason:
          enum:
          - issuing_error
          - service_not_provided
          - other
          type: string
          x-spec-enum-id: 95e21b8416b2d8b4
        note:
          type: string
          maxLength: 200
      required:
      - reason
    InvoiceDraft:
      type: object
      properties:
        kind:
          enum:
          - nfse
          - health_receipt
          type: string
          x-spec-enum-id: 562187e6b2ed629e
        payer_name:
          type: string
        patient_name:
          type: string
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
        date:
          type: string
          format: date
        payment_count:
          type: integer
          readOnly: true
      required:
      - amount
      - date
      - kind
      - patient_name
      - payer_name
      - payment_count
    InvoiceIssueRequest:
      type: object
      properties:
        payment_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
        kinds:
          type: array
          items:
            enum:
            - nfse
            - health_receipt
            type: string
            x-spec-enum-id: 562187e6b2ed629e
          maxItems: 2
          minItems: 1
        is_external:
          type: boolean
          description: Only records that the documents were issued elsewhere.
      required:
      - kinds
      - payment_ids
    InvoiceMissingItem:
      type: object
      properties:
        kind:
          enum:
          - nfse
          - health_receipt
          type: string
          x-spec-enum-id: 562187e6b2ed629e
        requirement:
          enum:
          - gateway
          - tax_settings
          - certificate
          - certificate_renewal
          - account_cpf
          - cpf
          - guardian_cpf
          - payer_cpf
          type: string
          x-spec-enum-id: 865e07af2f443d47
        patient_id:
          type: string
          format: uuid
          nullable: true
        person_name:
          type: string
        payment_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - kind
      - patient_id
      - payment_ids
      - person_name
      - requirement
    InvoiceOutcomeRequest:
      type: object
      properties:
        outcome:
          enum:
          - rejected
          - issued_elsewhere
          - cancelled
          type: string
          x-spec-enum-id: e015db5f169bbec1
      required:
      - outcome
    InvoicePreview:
      type: object
      properties:
        drafts:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceDraft'
        missing_items:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceMissingItem'
      required:
      - drafts
      - missing_items
    InvoiceSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - nfse
          - health_receipt
          type: string
          x-spec-enum-id: 562187e6b2ed629e
        state:
          enum:
          - queued
          - issued
          - rejected
          - cancelling
          - cancelled
          type: string
          x-spec-enum-id: 8d72076624176885
        is_external:
          type: boolean
        number:
          type: string
          maxLength: 20
        payer_name:
          type: string
          maxLength: 120
        patient_name:
          type: string
          maxLength: 120
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        date:
          type: string
          format: date
        error_reason:
          enum:
          - cancellation_not_allowed
          - certificate
          - city_not_supported
          - customer_cpf
          - import_failed
          - issuer_not_registered
          - municipal_registration
          - series_in_use
          - service_unavailable
          - tax_codes
          - tax_regime
          - other
          - ''
          type: string
          x-spec-enum-id: 2a4cd29d749db9d6
        receipt_file:
          type: string
          format: uuid
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - amount
      - created_at
      - date
      - error_reason
      - id
      - is_external
      - kind
      - number
      - patient_name
      - payer_name
      - receipt_file
      - state
    IssuedInvoices:
      type: object
      properties:
        invoices:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceSummary'
      required:
      - invoices
    LastPlan:
      type: object
      properties:
        note:
          allOf:
          - $ref: '#/components/schemas/ProgressNote'
          nullable: true
      required:
      - note
    LinkEmail:
      type: object
      properties:
        recipient:
          type: string
          format: email
          maxLength: 254
        state:
          enum:
          - pending
          - sent
          - failed
          type: string
          x-spec-enum-id: 5bbd878ebde59ad9
      required:
      - recipient
      - state
    LinkEmailRequest:
      type: object
      properties:
        recipient:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        state:
          enum:
          - pending
          - sent
          - failed
          type: string
          x-spec-enum-id: 5bbd878ebde59ad9
      required:
      - recipient
    MarkReadRequest:
      type: object
      properties:
        created_until:
          type: string
          format: date-time
          description: '`created_at` of the newest notification that was seen.'
      required:
      - created_until
    Meeting:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        group:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date-time
        notes:
          type: string
          maxLength: 20000
      required:
      - date
      - group
      - id
      - notes
    MeetingRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        group:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date-time
        notes:
          type: string
          maxLength: 20000
      required:
      - date
      - id
    MessageDelivery:
      type: object
      properties:
        state:
          enum:
          - pending
          - sending
          - unconfirmed
          - sent
          - failed
          - delivered
          - read
          type: string
          x-spec-enum-id: 92bccc2877572acd
        failure_reason:
          enum:
          - recipient_unreachable
          - service_unavailable
          - not_configured
          - rejected
          - ''
          type: string
          x-spec-enum-id: 2aaaad5f2874e825
        sent_at:
          type: string
          format: date-time
          nullable: true
      required:
      - failure_reason
      - sent_at
      - state
    MessageDeliveryRequest:
      type: object
      properties:
        state:
          enum:
          - pending
          - sending
          - unconfirmed
          - sent
          - failed
          - delivered
          - read
          type: string
          x-spec-enum-id: 92bccc2877572acd
        failure_reason:
          enum:
          - recipient_unreachable
          - service_unavailable
          - not_configured
          - rejected
          - ''
          type: string
          x-spec-enum-id: 2aaaad5f2874e825
        sent_at:
          type: string
          format: date-time
          nullable: true
    NewPayment:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        method:
          enum:
          - pix
          - card
          - cash
          - transfer
          type: string
          x-spec-enum-id: eb5eac2f3722ebc5
      required:
      - date
      - id
      - method
    NewPaymentRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        method:
          enum:
          - pix
          - card
          - cash
          - transfer
          type: string
          x-spec-enum-id: eb5eac2f3722ebc5
        entry_ids:
          type: array
          items:
            type: string
            format: uuid
          writeOnly: true
          maxItems: 1000
          minItems: 1
        session:
          type: string
          format: uuid
          writeOnly: true
          description: In place of `entry_ids`. A missing entry is created.
      required:
      - date
      - id
      - method
    NewSessionChargesRequest:
      type: object
      properties:
        session_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - session_ids
    NoteEditRequest:
      type: object
      properties:
        revision_id:
          type: string
          format: uuid
          description: A new id. Repeating the request changes nothing.
        base_revision_id:
          type: string
          format: uuid
          description: The edited revision. 412 unless it is the current one.
        clinical_date:
          type: string
          format: date
        complaint:
          type: string
          maxLength: 100000
        content:
          type: string
          maxLength: 100000
        observations:
          type: string
          maxLength: 100000
        plan:
          type: string
          maxLength: 100000
        conflicting_text:
          $ref: '#/components/schemas/NoteTextRequest'
      required:
      - base_revision_id
      - clinical_date
      - complaint
      - content
      - observations
      - plan
      - revision_id
    NoteEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the session, note, document or other row.
        occurred_at:
          type: string
          format: date-time
        event_kind:
          enum:
          - note
          type: string
          x-spec-enum-id: b5906568651e3599
        detail:
          type: string
          format: date
          description: The clinical date.
      required:
      - detail
      - event_kind
      - id
      - occurred_at
    NoteMoveRequest:
      type: object
      properties:
        patient:
          type: string
          format: uuid
      required:
      - patient
    NotePeriodRequest:
      type: object
      properties:
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          description: Inclusive.
      required:
      - end_date
      - start_date
    NoteRevision:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        revision_id:
          type: string
          format: uuid
          readOnly: true
        revision_number:
          type: integer
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        clinical_date:
          type: string
          format: date
        complaint:
          type: string
          maxLength: 100000
        content:
          type: string
          maxLength: 100000
        observations:
          type: string
          maxLength: 100000
        plan:
          type: string
          maxLength: 100000
      required:
      - clinical_date
      - complaint
      - content
      - id
      - observations
      - plan
      - revision_id
      - revision_number
      - updated_at
    NoteSearchPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProgressNote'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    NoteSearchRequest:
      type: object
      properties:
        patient:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 200
        cursor:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
      required:
      - patient
      - text
    NoteTextRequest:
      type: object
      properties:
        clinical_date:
          type: string
          format: date
        complaint:
          type: string
          maxLength: 100000
        content:
          type: string
          maxLength: 100000
        observations:
          type: string
          maxLength: 100000
        plan:
          type: string
          maxLength: 100000
      required:
      - clinical_date
      - complaint
      - content
      - observations
      - plan
    NoteWithTranscript:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision_id:
          type: string
          format: uuid
          readOnly: true
        revision_number:
          type: integer
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        clinical_date:
          type: string
          format: date
        complaint:
          type: string
          maxLength: 100000
        content:
          type: string
          maxLength: 100000
        observations:
          type: string
          maxLength: 100000
        plan:
          type: string
          maxLength: 100000
        patient:
          type: string
          format: uuid
        session:
          type: string
          format: uuid
          nullable: true
        is_closing:
          type: boolean
        ai_generated:
          type: boolean
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        transcript:
          type: string
          readOnly: true
      required:
      - ai_generated
      - clinical_date
      - complaint
      - content
      - created_at
      - id
      - is_closing
      - observations
      - patient
      - plan
      - revision_id
      - revision_number
      - session
      - transcript
      - updated_at
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        subject_kind:
          enum:
          - session
          - anamnesis
          - assessment
          - recording
          - document
          - invoice
          - calendar
          - account_export
          - ''
          type: string
          x-spec-enum-id: 2ed9c644f10ee415
        subject_id:
          type: string
          format: uuid
          nullable: true
        patient_id:
          type: string
          format: uuid
          nullable: true
        is_urgent:
          type: boolean
        read_at:
          type: string
          format: date-time
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - created_at
      - id
      - is_urgent
      - patient_id
      - read_at
      - subject_id
      - subject_kind
      - title
    Opinion:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        case:
          type: string
          format: uuid
        case_alias:
          type: string
          readOnly: true
        date:
          type: string
          format: date
        body:
          type: string
          maxLength: 20000
      required:
      - body
      - case
      - case_alias
      - date
      - id
    OpinionRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        case:
          type: string
          format: uuid
        date:
          type: string
          format: date
        body:
          type: string
          minLength: 1
          maxLength: 20000
      required:
      - body
      - case
      - date
      - id
    OverlappingSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
      required:
      - id
      - patient
      - start
    Package:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        session_count:
          type: integer
          maximum: 200
          minimum: 1
        used_session_count:
          type: integer
          maximum: 200
          minimum: 0
          default: 0
        total_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        installment_count:
          type: integer
          maximum: 12
          minimum: 1
        first_due_date:
          type: string
          format: date
        method:
          enum:
          - pix
          - card
          - cash
          - transfer
          type: string
          x-spec-enum-id: eb5eac2f3722ebc5
        closed_date:
          type: string
          format: date
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - closed_date
      - created_at
      - first_due_date
      - id
      - installment_count
      - method
      - patient
      - session_count
      - total_amount
      - used_session_count
    PackageClosingRequest:
      type: object
      properties:
        owed_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        due_date:
          type: string
          format: date
      required:
      - due_date
      - owed_amount
    PackageRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        session_count:
          type: integer
          maximum: 200
          minimum: 1
        used_session_count:
          type: integer
          maximum: 200
          minimum: 0
          default: 0
        total_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        installment_count:
          type: integer
          maximum: 12
          minimum: 1
        first_due_date:
          type: string
          format: date
        method:
          enum:
          - pix
          - card
          - cash
          - transfer
          type: string
          x-spec-enum-id: eb5eac2f3722ebc5
      required:
      - first_due_date
      - id
      - installment_count
      - patient
      - session_count
      - total_amount
    PaginatedAssessmentScoreList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AssessmentScore'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedDocumentSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DocumentSummary'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedFinanceEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FinanceEntry'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedFormulationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Formulation'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedInvoiceSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceSummary'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedMeetingList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedNoteRevisionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NoteRevision'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedNotificationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedOpinionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Opinion'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedPackageList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Package'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedPatientPaymentList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PatientPayment'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedProgressNoteList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProgressNote'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedSupervisionCaseList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SupervisionCase'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PaginatedUncoveredPaymentList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UncoveredPayment'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    PasswordChangeRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 256
        new_password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - new_password
      - password
    PasswordConfirmationRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedAccountRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        reg_number:
          type: string
          maxLength: 20
        cpf:
          type: string
        time_zone:
          type: string
          minLength: 1
          maxLength: 64
        language:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 4d3f00420126cb6b
    PatchedDocumentTextRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 30000
        has_recording_clause:
          type: boolean
    PatchedFinanceEntryRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - income
          - expense
          type: string
          x-spec-enum-id: 0051e97082791f1b
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        due_date:
          type: string
          format: date
        category:
          enum:
          - session
          - package
          - assessment
          - supervision
          - teaching
          - rent
          - utilities
          - council_dues
          - training
          - supplies
          - software
          - accounting
          - taxes
          - other
          type: string
          x-spec-enum-id: 94da74c57710f87a
        description:
          type: string
          maxLength: 120
        method:
          enum:
          - pix
          - card
          - cash
          - transfer
          type: string
          x-spec-enum-id: eb5eac2f3722ebc5
        patient:
          type: string
          format: uuid
          nullable: true
        payment:
          allOf:
          - $ref: '#/components/schemas/EntryPaymentRequest'
          nullable: true
          description: Null while the entry is pending.
    PatchedMeetingRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        group:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date-time
        notes:
          type: string
          maxLength: 20000
    PatchedOpinionRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        case:
          type: string
          format: uuid
        date:
          type: string
          format: date
        body:
          type: string
          minLength: 1
          maxLength: 20000
    PatchedPatientRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        birth_date:
          type: string
          format: date
          nullable: true
        phone:
          type: string
          minLength: 1
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        cpf:
          type: string
        notes:
          type: string
          maxLength: 5000
        default_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        reminders_enabled:
          type: boolean
        recording_consent_date:
          type: string
          format: date
          nullable: true
        guardian_name:
          type: string
          maxLength: 120
        guardian_phone:
          type: string
        guardian_cpf:
          type: string
        payer_name:
          type: string
          maxLength: 120
        payer_cpf:
          type: string
    PatchedPaymentRequest:
      type: object
      properties:
        date:
          type: string
          format: date
        method:
          enum:
          - pix
          - card
          - cash
          - transfer
          type: string
          x-spec-enum-id: eb5eac2f3722ebc5
    PatchedReminderSettingsRequest:
      type: object
      properties:
        personal_note:
          type: string
          maxLength: 300
    PatchedSessionEditRequest:
      type: object
      properties:
        start:
          type: string
          format: date-time
        duration_minutes:
          type: integer
          maximum: 240
          minimum: 15
        modality:
          enum:
          - in_person
          - online
          type: string
          x-spec-enum-id: 75abbb33a4e68b73
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        includes_following:
          type: boolean
    PatchedSupervisionCaseRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        alias:
          type: string
          minLength: 1
          maxLength: 80
        summary:
          type: string
          maxLength: 20000
    PatchedSupervisionGroupRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        members:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 50
    Patient:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        birth_date:
          type: string
          format: date
          nullable: true
        phone:
          type: string
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        cpf:
          type: string
        notes:
          type: string
          maxLength: 5000
        archived:
          type: boolean
          readOnly: true
        default_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        reminders_enabled:
          type: boolean
        recording_consent_date:
          type: string
          format: date
          nullable: true
        guardian_name:
          type: string
          maxLength: 120
        guardian_phone:
          type: string
        guardian_cpf:
          type: string
        payer_name:
          type: string
          maxLength: 120
        payer_cpf:
          type: string
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - archived
      - birth_date
      - cpf
      - created_at
      - default_price
      - email
      - guardian_cpf
      - guardian_name
      - guardian_phone
      - id
      - name
      - notes
      - payer_cpf
      - payer_name
      - phone
      - recording_consent_date
      - reminders_enabled
    PatientBalance:
      type: object
      properties:
        entry_count:
          type: integer
        categories:
          type: array
          items:
            enum:
            - session
            - package
            - assessment
            - supervision
            - teaching
            - rent
            - utilities
            - council_dues
            - training
            - supplies
            - software
            - accounting
            - taxes
            - other
            type: string
            x-spec-enum-id: 94da74c57710f87a
          description: The entries' distinct categories.
        patient:
          type: string
          format: uuid
          nullable: true
        owed_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
        overdue_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
      required:
      - categories
      - entry_count
      - overdue_amount
      - owed_amount
      - patient
    PatientLink:
      type: object
      properties:
        state:
          enum:
          - open
          - used
          - expired
          - revoked
          type: string
          x-spec-enum-id: f7e569185ac0ab9b
          readOnly: true
        expires_at:
          type: string
          format: date-time
        used_at:
          type: string
          format: date-time
          nullable: true
        message:
          allOf:
          - $ref: '#/components/schemas/MessageDelivery'
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - expires_at
      - message
      - state
      - used_at
    PatientLinkRequest:
      type: object
      properties:
        expires_at:
          type: string
          format: date-time
        used_at:
          type: string
          format: date-time
          nullable: true
      required:
      - expires_at
    PatientPayment:
      type: object
      properties:
        entry_count:
          type: integer
        categories:
          type: array
          items:
            enum:
            - session
            - package
            - assessment
            - supervision
            - teaching
            - rent
            - utilities
            - council_dues
            - training
            - supplies
            - software
            - accounting
            - taxes
            - other
            type: string
            x-spec-enum-id: 94da74c57710f87a
          description: The entries' distinct categories.
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        method:
          enum:
          - pix
          - card
          - cash
          - transfer
          type: string
          x-spec-enum-id: eb5eac2f3722ebc5
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
      required:
      - amount
      - categories
      - date
      - entry_count
      - id
      - method
    PatientRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        birth_date:
          type: string
          format: date
          nullable: true
        phone:
          type: string
          minLength: 1
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        cpf:
          type: string
        notes:
          type: string
          maxLength: 5000
        default_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        reminders_enabled:
          type: boolean
        recording_consent_date:
          type: string
          format: date
          nullable: true
        guardian_name:
          type: string
          maxLength: 120
        guardian_phone:
          type: string
        guardian_cpf:
          type: string
        payer_name:
          type: string
          maxLength: 120
        payer_cpf:
          type: string
      required:
      - birth_date
      - id
      - name
      - phone
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        patient:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        date:
          type: string
          format: date
        method:
          enum:
          - pix
          - card
          - cash
          - transfer
          type: string
          x-spec-enum-id: eb5eac2f3722ebc5
        is_locked:
          type: boolean
          readOnly: true
      required:
      - date
      - id
      - is_locked
      - method
      - patient
    PaymentEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the session, note, document or other row.
        occurred_at:
          type: string
          format: date-time
        event_kind:
          enum:
          - payment
          type: string
          x-spec-enum-id: 4adba44c4ab3a7a8
        detail:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          description: The amount received.
      required:
      - detail
      - event_kind
      - id
      - occurred_at
    PaymentSelection:
      type: object
      properties:
        payment_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
      required:
      - payment_ids
    PaymentSelectionRequest:
      type: object
      properties:
        payment_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
      required:
      - payment_ids
    PrefillForm:
      type: object
      description: The inputs to ask for. Each other field is a suggestion, or null
        if there is none.
      properties:
        input_names:
          type: array
          items:
            enum:
            - address
            - city
            - condition
            - duration_minutes
            - end_date
            - fee
            - frequency
            - guardian_cpf
            - modality
            - patient_cpf
            - psychologist_cpf
            - purpose
            - reg_number
            - requester
            - start_date
            - validity_days
            type: string
            x-spec-enum-id: 5e317f3984f273c9
        address:
          type: string
          nullable: true
        city:
          type: string
          nullable: true
        fee:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
        frequency:
          enum:
          - weekly
          - biweekly
          - monthly
          - null
          type: string
          x-spec-enum-id: 2911be89e51e7567
          nullable: true
        duration_minutes:
          type: integer
          nullable: true
        modality:
          enum:
          - in_person
          - online
          - null
          type: string
          x-spec-enum-id: 75abbb33a4e68b73
          nullable: true
        first_attended_date:
          type: string
          format: date
          nullable: true
        last_attended_date:
          type: string
          format: date
          nullable: true
        requester:
          type: string
          nullable: true
      required:
      - address
      - city
      - duration_minutes
      - fee
      - first_attended_date
      - frequency
      - input_names
      - last_attended_date
      - modality
      - requester
    PrefillInputsRequest:
      type: object
      description: 'Which inputs are required depends on the wording: see `input_names`
        of the prefill form.'
      properties:
        template:
          enum:
          - contract
          - declaration
          - certificate
          type: string
          x-spec-enum-id: 3fc5e981c60ea01e
        patient:
          type: string
          format: uuid
        patient_cpf:
          type: string
          minLength: 1
        guardian_cpf:
          type: string
          minLength: 1
        psychologist_cpf:
          type: string
          minLength: 1
        reg_number:
          type: string
          minLength: 1
          maxLength: 20
        address:
          type: string
          minLength: 1
          maxLength: 200
        city:
          type: string
          minLength: 1
          maxLength: 80
        fee:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
        frequency:
          enum:
          - weekly
          - biweekly
          - monthly
          type: string
          x-spec-enum-id: 2911be89e51e7567
        duration_minutes:
          type: integer
          maximum: 240
          minimum: 15
        modality:
          enum:
          - in_person
          - online
          type: string
          x-spec-enum-id: 75abbb33a4e68b73
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        purpose:
          type: string
          minLength: 1
          maxLength: 300
        requester:
          type: string
          minLength: 1
          maxLength: 120
        condition:
          type: string
          minLength: 1
          maxLength: 2000
        validity_days:
          type: integer
          maximum: 730
          minimum: 1
      required:
      - patient
      - template
    PrefilledBody:
      type: object
      properties:
        body:
          type: string
      required:
      - body
    ProgressNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision_id:
          type: string
          format: uuid
          readOnly: true
        revision_number:
          type: integer
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        clinical_date:
          type: string
          format: date
        complaint:
          type: string
          maxLength: 100000
        content:
          type: string
          maxLength: 100000
        observations:
          type: string
          maxLength: 100000
        plan:
          type: string
          maxLength: 100000
        patient:
          type: string
          format: uuid
        session:
          type: string
          format: uuid
          nullable: true
        is_closing:
          type: boolean
        ai_generated:
          type: boolean
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - ai_generated
      - clinical_date
      - complaint
      - content
      - created_at
      - id
      - is_closing
      - observations
      - patient
      - plan
      - revision_id
      - revision_number
      - session
      - updated_at
    ProgressNoteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clinical_date:
          type: string
          format: date
        complaint:
          type: string
          maxLength: 100000
        content:
          type: string
          maxLength: 100000
        observations:
          type: string
          maxLength: 100000
        plan:
          type: string
          maxLength: 100000
        patient:
          type: string
          format: uuid
        session:
          type: string
          format: uuid
          nullable: true
        is_closing:
          type: boolean
      required:
      - clinical_date
      - complaint
      - content
      - id
      - observations
      - patient
      - plan
    ProjectedSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
      required:
      - id
      - patient
      - price
      - start
    ReceiptFile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        year:
          type: integer
        filename:
          type: string
        exported_at:
          type: string
          format: date-time
          nullable: true
        receipts:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceSummary'
        recipients:
          type: array
          items:
            $ref: '#/components/schemas/ReceiptFileRecipient'
      required:
      - exported_at
      - filename
      - id
      - receipts
      - recipients
      - year
    ReceiptFileEmailRequest:
      type: object
      properties:
        email_id:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - accountant
          type: string
          x-spec-enum-id: 94d01539215e1f7f
      required:
      - email_id
      - role
    ReceiptFileRecipient:
      type: object
      properties:
        role:
          enum:
          - owner
          - accountant
          type: string
          x-spec-enum-id: 94d01539215e1f7f
        address:
          type: string
          format: email
      required:
      - address
      - role
    RecordEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the session, note, document or other row.
        occurred_at:
          type: string
          format: date-time
        event_kind:
          enum:
          - anamnesis_sent
          - anamnesis_answered
          - export
          - note_moved
          type: string
          x-spec-enum-id: 106b7c0f9ebd2b0a
      required:
      - event_kind
      - id
      - occurred_at
    RecordExportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        sections:
          type: array
          items:
            enum:
            - anamnesis
            - formulation
            - notes
            - documents
            - transcripts
            - assessments
            type: string
            x-spec-enum-id: 9b1721f199703d43
          maxItems: 6
          minItems: 1
        note_period:
          $ref: '#/components/schemas/NotePeriodRequest'
      required:
      - id
      - patient
      - sections
    Recording:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        session:
          type: string
          format: uuid
        language:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 4d3f00420126cb6b
        byte_count:
          type: integer
          minimum: 1
        cut_seconds:
          type: integer
          maximum: 10860
          minimum: 1
          nullable: true
        failure_reason:
          enum:
          - transcription_failed
          - summary_failed
          - no_speech
          - ''
          type: string
          x-spec-enum-id: 8961e0ef3e24ad3b
          readOnly: true
        summary:
          allOf:
          - $ref: '#/components/schemas/Summary'
          readOnly: true
          nullable: true
        state:
          enum:
          - uploading
          - transcribing
          - summarizing
          - ready
          - failed
          - discarded
          - approved
          type: string
          x-spec-enum-id: 202b77fcec67dc69
          readOnly: true
        received_byte_count:
          type: integer
          readOnly: true
        duration_seconds:
          type: integer
          readOnly: true
        next_attempt_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        transcript:
          type: string
          readOnly: true
        note:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - byte_count
      - cut_seconds
      - duration_seconds
      - failure_reason
      - id
      - language
      - next_attempt_at
      - note
      - received_byte_count
      - session
      - state
      - summary
      - transcript
    RecordingOverview:
      type: object
      properties:
        is_transcription_available:
          type: boolean
        recordings:
          type: array
          items:
            $ref: '#/components/schemas/RecordingStatus'
      required:
      - is_transcription_available
      - recordings
    RecordingRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        session:
          type: string
          format: uuid
        language:
          enum:
          - pt-BR
          - en
          type: string
          x-spec-enum-id: 4d3f00420126cb6b
        byte_count:
          type: integer
          minimum: 1
        cut_seconds:
          type: integer
          maximum: 10860
          minimum: 1
          nullable: true
      required:
      - byte_count
      - id
      - language
      - session
    RecordingStatus:
      type: object
      description: Holds no clinical text, so the app stores it for use offline.
      properties:
        id:
          type: string
          format: uuid
        session:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        session_start:
          type: string
          format: date-time
        state:
          enum:
          - uploading
          - transcribing
          - summarizing
          - ready
          - failed
          - discarded
          - approved
          type: string
          x-spec-enum-id: 202b77fcec67dc69
        failure_reason:
          enum:
          - transcription_failed
          - summary_failed
          - no_speech
          - ''
          type: string
          x-spec-enum-id: 8961e0ef3e24ad3b
        duration_seconds:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - duration_seconds
      - failure_reason
      - id
      - patient
      - session
      - session_start
      - state
    Reminder:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        session:
          type: string
          format: uuid
        session_start:
          type: string
          format: date-time
          readOnly: true
        message:
          allOf:
          - $ref: '#/components/schemas/MessageDelivery'
          readOnly: true
        replies:
          type: array
          items:
            $ref: '#/components/schemas/Reply'
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - message
      - replies
      - session
      - session_start
    ReminderPreview:
      type: object
      properties:
        text:
          type: string
        text_with_note:
          type: string
          description: Has {note} where the personal note goes.
        button_labels:
          type: array
          items:
            type: string
      required:
      - button_labels
      - text
      - text_with_note
    ReminderRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        session:
          type: string
          format: uuid
      required:
      - id
      - session
    ReminderSettings:
      type: object
      properties:
        personal_note:
          type: string
          maxLength: 300
        is_whatsapp_available:
          type: boolean
          readOnly: true
        preview:
          allOf:
          - $ref: '#/components/schemas/ReminderPreview'
          readOnly: true
      required:
      - is_whatsapp_available
      - personal_note
      - preview
    Reply:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - confirm
          - reschedule
          - text
          type: string
          x-spec-enum-id: 69f4180653c5d6f7
        text:
          type: string
        sent_at:
          type: string
          format: date-time
      required:
      - id
      - kind
      - sent_at
      - text
    ReplyRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - confirm
          - reschedule
          - text
          type: string
          x-spec-enum-id: 69f4180653c5d6f7
        text:
          type: string
        sent_at:
          type: string
          format: date-time
      required:
      - kind
      - sent_at
    ReportDelivery:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        month:
          type: string
          pattern: ^\d{4}-\d{1,2}$
        recipient:
          type: string
          format: email
          readOnly: true
        outcome:
          enum:
          - sent
          - address_refused
          - failed
          type: string
          x-spec-enum-id: d7dd2087d1b9eb8e
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - month
      - outcome
      - recipient
    ReportDeliveryRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        month:
          type: string
          pattern: ^\d{4}-\d{1,2}$
      required:
      - id
      - month
    ReportTotals:
      type: object
      properties:
        income_categories:
          type: array
          items:
            $ref: '#/components/schemas/CategoryTotal'
        expense_categories:
          type: array
          items:
            $ref: '#/components/schemas/CategoryTotal'
        income_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
        expense_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
        balance:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
      required:
      - balance
      - expense_amount
      - expense_categories
      - income_amount
      - income_categories
    RepriceRequest:
      type: object
      properties:
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
      required:
      - price
    RiskAnswer:
      type: object
      properties:
        item_text:
          type: string
        option_text:
          type: string
      required:
      - item_text
      - option_text
    RiskFlag:
      type: object
      description: It holds no clinical text, so the app keeps it for use offline.
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
      required:
      - id
      - patient
    RiskFlagDetail:
      type: object
      properties:
        scale_name:
          type: string
        taken_at:
          type: string
          format: date-time
        risk_answers:
          type: array
          items:
            $ref: '#/components/schemas/RiskAnswer'
      required:
      - risk_answers
      - scale_name
      - taken_at
    Scale:
      type: object
      properties:
        id:
          type: string
        short_name:
          type: string
        name:
          type: string
        topic:
          type: string
        duration_minutes:
          type: integer
        credit:
          type: string
        instructions:
          type: string
        min_score:
          type: integer
        max_score:
          type: integer
        items:
          type: array
          items:
            $ref: '#/components/schemas/ScaleItem'
        bands:
          type: array
          items:
            $ref: '#/components/schemas/ScaleBand'
      required:
      - bands
      - credit
      - duration_minutes
      - id
      - instructions
      - items
      - max_score
      - min_score
      - name
      - short_name
      - topic
    ScaleBand:
      type: object
      properties:
        id:
          type: string
        min_score:
          type: integer
        max_score:
          type: integer
        severity:
          enum:
          - low
          - moderate
          - high
          type: string
          x-spec-enum-id: 74848fa6bfebd860
        name:
          type: string
        short_name:
          type: string
      required:
      - id
      - max_score
      - min_score
      - name
      - severity
      - short_name
    ScaleItem:
      type: object
      properties:
        id:
          type: string
        stem:
          type: string
        text:
          type: string
        options:
          type: array
          items:
            $ref: '#/components/schemas/ScaleOption'
        is_scored:
          type: boolean
        min_risk_value:
          type: integer
          nullable: true
      required:
      - id
      - is_scored
      - min_risk_value
      - options
      - stem
      - text
    ScaleOption:
      type: object
      properties:
        value:
          type: integer
        text:
          type: string
      required:
      - text
      - value
    SchedulePreview:
      type: object
      properties:
        session_count:
          type: integer
        last_start:
          type: string
          format: date-time
        overlapping_sessions:
          type: array
          items:
            $ref: '#/components/schemas/OverlappingSession'
        holidays:
          type: array
          items:
            $ref: '#/components/schemas/Holiday'
      required:
      - holidays
      - last_start
      - overlapping_sessions
      - session_count
    Series:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        duration_minutes:
          type: integer
          maximum: 240
          minimum: 15
        modality:
          enum:
          - in_person
          - online
          type: string
          x-spec-enum-id: 75abbb33a4e68b73
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
          description: Null means free of charge.
        rule:
          enum:
          - weekly
          - biweekly
          - monthly
          type: string
          x-spec-enum-id: 2911be89e51e7567
        end_date:
          type: string
          format: date
          nullable: true
        occurrence_count:
          type: integer
          maximum: 52
          minimum: 1
        skips_holidays:
          type: boolean
        renews_automatically:
          type: boolean
        session_count:
          type: integer
          readOnly: true
        last_start:
          type: string
          format: date-time
          readOnly: true
      required:
      - duration_minutes
      - end_date
      - id
      - last_start
      - modality
      - occurrence_count
      - patient
      - price
      - renews_automatically
      - rule
      - session_count
      - skips_holidays
      - start
    SeriesRenewalRequest:
      type: object
      properties:
        renews_automatically:
          type: boolean
      required:
      - renews_automatically
    SeriesRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        duration_minutes:
          type: integer
          maximum: 240
          minimum: 15
        modality:
          enum:
          - in_person
          - online
          type: string
          x-spec-enum-id: 75abbb33a4e68b73
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
          description: Null means free of charge.
        rule:
          enum:
          - weekly
          - biweekly
          - monthly
          type: string
          x-spec-enum-id: 2911be89e51e7567
        end_date:
          type: string
          format: date
          nullable: true
        occurrence_count:
          type: integer
          maximum: 52
          minimum: 1
        skips_holidays:
          type: boolean
        renews_automatically:
          type: boolean
      required:
      - duration_minutes
      - id
      - modality
      - patient
      - price
      - rule
      - start
    Session:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        duration_minutes:
          type: integer
          maximum: 240
          minimum: 15
        modality:
          enum:
          - in_person
          - online
          type: string
          x-spec-enum-id: 75abbb33a4e68b73
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
          description: Null means free of charge.
        status:
          enum:
          - scheduled
          - confirmed
          - reschedule_requested
          - no_answer
          - done
          - missed
          - cancelled
          type: string
          x-spec-enum-id: 36095522e0ccba26
          readOnly: true
        previous_status:
          enum:
          - scheduled
          - confirmed
          - reschedule_requested
          - no_answer
          - done
          - missed
          - cancelled
          type: string
          x-spec-enum-id: 36095522e0ccba26
          readOnly: true
        series:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        series_position:
          type: integer
          readOnly: true
          nullable: true
        series_session_count:
          type: integer
          readOnly: true
          nullable: true
        reminder_state:
          enum:
          - pending
          - sending
          - unconfirmed
          - sent
          - failed
          - delivered
          - read
          - null
          type: string
          x-spec-enum-id: 92bccc2877572acd
          readOnly: true
          nullable: true
        reminder_sent_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - duration_minutes
      - id
      - modality
      - patient
      - previous_status
      - price
      - reminder_sent_at
      - reminder_state
      - series
      - series_position
      - series_session_count
      - start
      - status
    SessionCharge:
      type: object
      properties:
        entry:
          allOf:
          - $ref: '#/components/schemas/FinanceEntry'
          nullable: true
        package:
          allOf:
          - $ref: '#/components/schemas/Package'
          nullable: true
          description: For an open session, the package that covers it.
      required:
      - entry
      - package
    SessionEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the session, note, document or other row.
        occurred_at:
          type: string
          format: date-time
        event_kind:
          enum:
          - session
          type: string
          x-spec-enum-id: 42855ae1120f1a51
        detail:
          enum:
          - scheduled
          - confirmed
          - reschedule_requested
          - no_answer
          - done
          - missed
          - cancelled
          type: string
          x-spec-enum-id: 36095522e0ccba26
      required:
      - detail
      - event_kind
      - id
      - occurred_at
    SessionIdsRequest:
      type: object
      properties:
        session_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2000
      required:
      - session_ids
    SessionNote:
      type: object
      properties:
        session:
          type: string
          format: uuid
        note:
          type: string
          format: uuid
      required:
      - note
      - session
    SessionRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        duration_minutes:
          type: integer
          maximum: 240
          minimum: 15
        modality:
          enum:
          - in_person
          - online
          type: string
          x-spec-enum-id: 75abbb33a4e68b73
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          nullable: true
          description: Null means free of charge.
      required:
      - duration_minutes
      - id
      - modality
      - patient
      - price
      - start
    SignInResult:
      type: object
      properties:
        token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - token
    StatusChangeRequest:
      type: object
      properties:
        status:
          enum:
          - confirmed
          - cancelled
          - done
          - missed
          type: string
          x-spec-enum-id: c51db5a0ebbbbe19
        includes_following:
          type: boolean
          description: Applies only to a cancellation.
      required:
      - status
    Summary:
      type: object
      properties:
        complaint:
          type: string
          maxLength: 100000
        content:
          type: string
          maxLength: 100000
        observations:
          type: string
          maxLength: 100000
        plan:
          type: string
          maxLength: 100000
      required:
      - complaint
      - content
      - observations
      - plan
    SummaryRequest:
      type: object
      properties:
        complaint:
          type: string
          maxLength: 100000
        content:
          type: string
          maxLength: 100000
        observations:
          type: string
          maxLength: 100000
        plan:
          type: string
          maxLength: 100000
      required:
      - complaint
      - content
      - observations
      - plan
    SupervisionCase:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        alias:
          type: string
          maxLength: 80
        summary:
          type: string
          maxLength: 20000
        opinion_count:
          type: integer
          readOnly: true
          default: 0
        last_activity_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - alias
      - id
      - last_activity_at
      - opinion_count
      - summary
    SupervisionCaseRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        alias:
          type: string
          minLength: 1
          maxLength: 80
        summary:
          type: string
          maxLength: 20000
      required:
      - alias
      - id
    SupervisionGroup:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        members:
          type: array
          items:
            type: string
            maxLength: 80
          maxItems: 50
      required:
      - id
      - members
      - name
    SupervisionGroupRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        members:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 50
      required:
      - id
      - members
      - name
    TaxSettings:
      type: object
      description: '`city_code` is empty until the settings are first saved.'
      properties:
        city_code:
          type: string
          maxLength: 7
        city_name:
          type: string
          readOnly: true
        regime:
          enum:
          - individual
          - self_employed
          - simples
          type: string
          x-spec-enum-id: ee626672d7d10cc2
        cnpj:
          type: string
          maxLength: 30
        municipal_registration:
          type: string
          maxLength: 15
        national_service_code:
          type: string
          pattern: ^[0-9]{6}$
          maxLength: 6
        municipal_service_code:
          oneOf:
          - type: string
            pattern: ^[0-9]{3}$
            maxLength: 3
          - type: string
            maxLength: 0
        nbs_code:
          type: string
          pattern: ^[0-9]{9}$
          maxLength: 9
        ibs_cbs_code:
          oneOf:
          - type: string
            pattern: ^[0-9]{6}$
            maxLength: 6
          - type: string
            maxLength: 0
        federal_tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,2})?$
        municipal_tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,2})?$
        simples_tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,2})?$
        dps_series:
          type: integer
          maximum: 49999
          minimum: 1
      required:
      - city_code
      - city_name
      - cnpj
      - dps_series
      - federal_tax_percent
      - ibs_cbs_code
      - municipal_registration
      - municipal_service_code
      - municipal_tax_percent
      - national_service_code
      - nbs_code
      - regime
      - simples_tax_percent
    TaxSettingsRequest:
      type: object
      description: '`city_code` is empty until the settings are first saved.'
      properties:
        city_code:
          type: string
          minLength: 1
          maxLength: 7
        regime:
          enum:
          - individual
          - self_employed
          - simples
          type: string
          x-spec-enum-id: ee626672d7d10cc2
        cnpj:
          type: string
          maxLength: 30
        municipal_registration:
          type: string
          maxLength: 15
        national_service_code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
          maxLength: 6
        municipal_service_code:
          oneOf:
          - type: string
            pattern: ^[0-9]{3}$
            maxLength: 3
          - type: string
            maxLength: 0
        nbs_code:
          type: string
          minLength: 1
          pattern: ^[0-9]{9}$
          maxLength: 9
        ibs_cbs_code:
          oneOf:
          - type: string
            pattern: ^[0-9]{6}$
            maxLength: 6
          - type: string
            maxLength: 0
        federal_tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,2})?$
        municipal_tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,2})?$
        simples_tax_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,2})?$
        dps_series:
          type: integer
          maximum: 49999
          minimum: 1
      required:
      - city_code
      - regime
    TimeOff:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          description: Inclusive.
      required:
      - end_date
      - id
      - start_date
    TimeOffRequest:
      type: object
      description: 'Takes the device''s `id` on create. An update ignores it: saving
        another id would overwrite that row.'
      properties:
        id:
          type: string
          format: uuid
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          description: Inclusive.
      required:
      - end_date
      - id
      - start_date
    UncoveredPayment:
      type: object
      properties:
        entry_count:
          type: integer
        categories:
          type: array
          items:
            enum:
            - session
            - package
            - assessment
            - supervision
            - teaching
            - rent
            - utilities
            - council_dues
            - training
            - supplies
            - software
            - accounting
            - taxes
            - other
            type: string
            x-spec-enum-id: 94da74c57710f87a
          description: The entries' distinct categories.
        id:
          type: string
          format: uuid
        patient:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date
        has_nfse:
          type: boolean
        has_health_receipt:
          type: boolean
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
      required:
      - amount
      - categories
      - date
      - entry_count
      - has_health_receipt
      - has_nfse
      - id
      - patient
    UnreadCount:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
    UnresolvedSessions:
      type: object
      properties:
        total_count:
          type: integer
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/Session'
      required:
      - sessions
      - total_count
    UpcomingSummary:
      type: object
      properties:
        patient:
          type: string
          format: uuid
        next_start:
          type: string
          format: date-time
        session_count:
          type: integer
      required:
      - next_start
      - patient
      - session_count
    WaitingReceiptFile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        year:
          type: integer
        receipt_count:
          type: integer
      required:
      - id
      - receipt_count
      - year
  securitySchemes:
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
