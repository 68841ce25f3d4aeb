openapi: 3.0.3
info:
  title: Pécule API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Delete the account at once. Its purchases can still be restored.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_token`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`staff_account`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`'
  /assistant/topics:
    post:
      operationId: createTopic
      description: Answer a first question. Only a 201 consumes a topic; a retry returns
        200.
      parameters:
      - in: header
        name: X-Installation-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TopicRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/TopicRequest'
        required: true
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantReply'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnswerReply'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_token`'
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`quota_exceeded`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`photo_too_large`'
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`photo_unreadable`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`rate_limited`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`, `content_unavailable`, `ocr_unavailable`'
    delete:
      operationId: deleteTopics
      description: Delete the installation's topics. Its monthly count remains.
      parameters:
      - in: header
        name: X-Installation-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assistant
      security:
      - tokenAuth: []
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_token`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`'
  /assistant/topics/{id}/messages:
    post:
      operationId: createMessage
      description: Answer a follow-up, free of charge, from the topic's sheet or a
        sheet linked to it.
      parameters:
      - in: header
        name: X-Installation-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MessageRequest'
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantReply'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_token`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`topic_not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`new_topic_required`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`photo_too_large`'
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`photo_unreadable`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`rate_limited`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`, `content_unavailable`, `ocr_unavailable`'
  /auth/logout:
    post:
      operationId: logout
      description: Delete the request's token.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_token`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`'
  /auth/request-code:
    post:
      operationId: requestCode
      description: Email a six-digit code, valid 10 minutes for this installation.
      parameters:
      - in: header
        name: X-Installation-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`rate_limited`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`, `email_unavailable`'
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchange the emailed code for a Bearer token.
      parameters:
      - in: header
        name: X-Installation-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`, `invalid_code`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`rate_limited`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`'
  /content:
    get:
      operationId: getContent
      description: Return the whole active release, unless the app already has it.
      parameters:
      - in: query
        name: since
        schema:
          type: string
        description: The rulesetVersion that the app holds.
      tags:
      - content
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContentRelease'
          description: ''
        '304':
          description: '`since` is the active version.'
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`, `content_unavailable`'
  /content/forms/{template_id}:
    get:
      operationId: getFormTemplate
      description: Return the blank PDF whose hash the active release pins.
      parameters:
      - in: query
        name: sha256
        schema:
          type: string
        description: The hash that the app expects. Another hash gives a 404.
      - in: path
        name: template_id
        schema:
          type: string
        required: true
      tags:
      - content
      security:
      - {}
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`template_not_found`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`'
  /entitlement:
    get:
      operationId: getEntitlement
      description: Return the active plan and the topics used this month.
      parameters:
      - in: header
        name: X-Installation-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entitlement
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_token`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`'
  /entitlement/verify:
    post:
      operationId: verifyReceipt
      description: Record a purchase, a renewal or a restore. Repeating a receipt
        extends nothing.
      parameters:
      - in: header
        name: X-Installation-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entitlement
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`, `invalid_receipt`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_token`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`receipt_already_used`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`rate_limited`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`, `billing_unavailable`'
  /health:
    get:
      operationId: getHealth
      description: Report whether this process can query the database.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`'
components:
  schemas:
    AnswerReply:
      type: object
      properties:
        letter:
          allOf:
          - $ref: '#/components/schemas/Letter'
          description: Present when a photo was sent.
        text:
          type: string
          description: Markdown, quoted from the source sheet.
        sourceIds:
          type: array
          items:
            type: string
          minItems: 1
      required:
      - sourceIds
      - text
    AssistantReply:
      oneOf:
      - $ref: '#/components/schemas/AnswerReply'
      - $ref: '#/components/schemas/CandidatesReply'
      - $ref: '#/components/schemas/NoSheetReply'
    CandidatesReply:
      type: object
      description: No sheet clearly leads and nothing was consumed. Repeat the request
        with `sourceId`.
      properties:
        letter:
          allOf:
          - $ref: '#/components/schemas/Letter'
          description: Present when a photo was sent.
        candidateSourceIds:
          type: array
          items:
            type: string
          maxItems: 3
      required:
      - candidateSourceIds
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    ContentRelease:
      type: object
      description: Documents the response, which is served from its stored form.
      properties:
        schemaVersion:
          type: integer
        rulesetVersion:
          type: string
        rulesetDate:
          type: string
          format: date
        publishedAt:
          type: string
          format: date-time
        parameters:
          type: object
          additionalProperties:
            type: object
            additionalProperties: {}
          description: Items by id; the app's schemas define them.
        ruleGroups:
          type: object
          additionalProperties:
            type: object
            additionalProperties: {}
          description: Items by id; the app's schemas define them.
        benefits:
          type: object
          additionalProperties:
            type: object
            additionalProperties: {}
          description: Items by id; the app's schemas define them.
        sheets:
          type: object
          additionalProperties:
            type: object
            additionalProperties: {}
          description: Items by id; the app's schemas define them.
        dailyQuestions:
          type: object
          additionalProperties:
            type: object
            additionalProperties: {}
          description: Items by id; the app's schemas define them.
        forms:
          type: object
          additionalProperties:
            type: object
            additionalProperties: {}
          description: Items by id; the app's schemas define them.
        searchLists:
          type: object
          additionalProperties:
            type: object
            additionalProperties: {}
          description: Items by id; the app's schemas define them.
      required:
      - benefits
      - dailyQuestions
      - forms
      - parameters
      - publishedAt
      - ruleGroups
      - rulesetDate
      - rulesetVersion
      - schemaVersion
      - searchLists
      - sheets
    Entitlement:
      type: object
      properties:
        plan:
          $ref: '#/components/schemas/Plan'
        expiresAt:
          type: string
          format: date-time
          nullable: true
        topicsUsed:
          type: integer
          minimum: 0
        monthKey:
          type: string
          description: YYYY-MM, in Europe/Paris.
      required:
      - expiresAt
      - monthKey
      - plan
      - topicsUsed
    ErrorCode:
      enum:
      - billing_unavailable
      - content_unavailable
      - email_unavailable
      - invalid_code
      - invalid_receipt
      - invalid_request
      - invalid_token
      - method_not_allowed
      - new_topic_required
      - not_found
      - ocr_unavailable
      - photo_too_large
      - photo_unreadable
      - quota_exceeded
      - rate_limited
      - receipt_already_used
      - server_error
      - service_unavailable
      - staff_account
      - template_not_found
      - topic_not_found
      type: string
    ErrorResponse:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: For developers. The app translates `code`.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: The error codes of each invalid field, such as `required` or
            `max_length`.
      required:
      - code
      - message
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Letter:
      type: object
      description: What was read on the photo. All values are null for a scam or an
        unrelated letter.
      properties:
        sender:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/Sender'
          - $ref: '#/components/schemas/Null'
        amount:
          type: number
          format: double
          nullable: true
          description: The main sum at stake, in euros.
        deadline:
          type: string
          format: date
          nullable: true
          description: The printed date to act by, or the appointment date.
        isSuspectedScam:
          type: boolean
      required:
      - amount
      - deadline
      - isSuspectedScam
      - sender
    MessageRequest:
      type: object
      properties:
        text:
          type: string
          description: The question. Required and not blank, unless `photo` or `sourceId`
            is sent.
          maxLength: 2000
        sourceId:
          type: string
          minLength: 1
          description: The sheet chosen among `candidateSourceIds`. The photo need
            not be sent again.
          maxLength: 100
        photo:
          type: string
          format: binary
          description: 'Multipart only: a JPEG of at most 3 MiB and 12 megapixels.
            Any other format is refused with `fields: {photo: ["not_jpeg"]}`.'
    NoSheetReply:
      type: object
      description: No sheet covers the question and nothing was consumed.
      properties:
        letter:
          allOf:
          - $ref: '#/components/schemas/Letter'
          description: Present when a photo was sent.
        noSheet:
          type: boolean
          description: Always true.
      required:
      - noSheet
    'Null':
      enum:
      - null
    Plan:
      enum:
      - free
      - monthly
      - pass7
      type: string
    ReceiptRequest:
      type: object
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 32000
      required:
      - receipt
    Sender:
      enum:
      - caf
      - france_travail
      - cpam
      - crous
      - landlord
      - bank
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    TopicRequest:
      type: object
      properties:
        text:
          type: string
          description: The question. Required and not blank, unless `photo` or `sourceId`
            is sent.
          maxLength: 2000
        sourceId:
          type: string
          minLength: 1
          description: The sheet chosen among `candidateSourceIds`. The photo need
            not be sent again.
          maxLength: 100
        photo:
          type: string
          format: binary
          description: 'Multipart only: a JPEG of at most 3 MiB and 12 megapixels.
            Any other format is refused with `fields: {photo: ["not_jpeg"]}`.'
        id:
          type: string
          format: uuid
          description: Generated by the app. A retry repeats it.
      required:
      - id
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
