paths:
  studio:
    get:
      operationId: getStudio
      summary: Read the studio
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Studio' }
        default: { $ref: ./common.yaml#/responses/Error }
    put:
      operationId: putStudio
      summary: Replace the studio
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/StudioInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Studio' }
        default: { $ref: ./common.yaml#/responses/Error }
  slugAvailability:
    get:
      operationId: getSlugAvailability
      summary: Report whether the owner can take a slug
      parameters:
        - name: slug
          in: query
          required: true
          schema: { type: string, pattern: '^[a-z0-9-]{3,30}$' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [isAvailable]
                properties:
                  isAvailable: { type: boolean }
        default: { $ref: ./common.yaml#/responses/Error }
  publicStudio:
    get:
      operationId: getPublicStudio
      summary: Read a published studio
      security: []
      parameters:
        - name: slug
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/PublicStudio' }
        default: { $ref: ./common.yaml#/responses/Error }
  showcaseImage:
    get:
      operationId: getShowcaseImage
      summary: Read a showcase image
      security: []
      parameters: &showcaseImageParameters
        - name: slug
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
        - name: mediaId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Success.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: ./common.yaml#/responses/Error }
    head:
      operationId: checkShowcaseImage
      summary: Read the image's headers, as link previews do first
      security: []
      parameters: *showcaseImageParameters
      responses:
        '200': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  publicSlots:
    get:
      operationId: listPublicSlots
      summary: List free slots between inclusive dates in the studio's zone
      security: []
      parameters:
        - name: slug
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
        - name: serviceId
          in: query
          required: true
          schema: { type: string, format: uuid }
        - name: from
          in: query
          required: true
          schema: { type: string, format: date }
        - name: to
          in: query
          required: true
          schema: { type: string, format: date }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: ./booking.yaml#/schemas/SlotList }
        default: { $ref: ./common.yaml#/responses/Error }
  publicBookings:
    post:
      operationId: createPublicBooking
      summary: Book a slot; a retry with the same id returns the same booking
      security: []
      parameters:
        - name: slug
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PublicBookingInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/PublicBooking' }
        default: { $ref: ./common.yaml#/responses/Error }
  publicAnalyses:
    post:
      operationId: createPublicAnalysis
      summary: Analyse a visitor's photo
      security: []
      parameters:
        - name: slug
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file, consent]
              properties:
                file: { type: string, format: binary }
                consent: { type: string, enum: ['true'] }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/PublicAnalysis' }
        default: { $ref: ./common.yaml#/responses/Error }
  publicAnalysis:
    get:
      operationId: getPublicAnalysis
      summary: Read a visitor's own analysis
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/PublicAnalysis' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deletePublicAnalysis
      summary: Delete a visitor's own photo and analysis
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  publicAnalysisImage:
    get:
      operationId: getPublicAnalysisImage
      summary: Draw a style on the visitor's own eyes
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
        - name: style
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: Success.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: ./common.yaml#/responses/Error }
  publicBooking:
    get:
      operationId: getPublicBooking
      summary: Read a visitor's own booking
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/PublicBooking' }
        default: { $ref: ./common.yaml#/responses/Error }
    patch:
      operationId: reschedulePublicBooking
      summary: Move the booking
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [start]
              properties:
                start: { type: string, format: date-time }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/PublicBooking' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: cancelPublicBooking
      summary: Cancel the booking
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/PublicBooking' }
        default: { $ref: ./common.yaml#/responses/Error }
  publicBookingSlots:
    get:
      operationId: listRescheduleSlots
      summary: List the slots that the booking can move to
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
        - name: from
          in: query
          required: true
          schema: { type: string, format: date }
        - name: to
          in: query
          required: true
          schema: { type: string, format: date }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: ./booking.yaml#/schemas/SlotList }
        default: { $ref: ./common.yaml#/responses/Error }
schemas:
  Studio:
    type: object
    additionalProperties: false
    required:
      [
        ownerId,
        slug,
        url,
        displayName,
        bio,
        location,
        bookingPolicy,
        showcaseLookIds,
        showcaseMediaIds,
        updatedAt,
      ]
    properties:
      ownerId: { type: string, format: uuid }
      slug: { type: string, pattern: '^[a-z0-9-]{3,30}$' }
      url: { type: string, description: The public link. }
      displayName: { type: string }
      bio: { type: string }
      location: { type: string }
      bookingPolicy: { type: string }
      showcaseLookIds:
        type: array
        items: { type: string, format: uuid }
      showcaseMediaIds:
        type: array
        items: { type: string, format: uuid }
        description: The published image of each look, in the order of showcaseLookIds.
      updatedAt: { type: string, format: date-time }
  StudioInput:
    type: object
    required: [slug, updatedAt]
    properties:
      slug: { type: string, pattern: '^[a-z0-9-]{3,30}$' }
      displayName: { type: string, maxLength: 80 }
      bio: { type: string, maxLength: 1000 }
      location: { type: string, maxLength: 200 }
      bookingPolicy: { type: string, maxLength: 2000 }
      showcaseLookIds:
        type: array
        maxItems: 12
        items: { type: string, format: uuid }
      updatedAt: { type: string, format: date-time }
  PublicStudio:
    type: object
    additionalProperties: false
    required:
      [slug, displayName, bio, location, bookingPolicy, acceptingBookings, showcase, services]
    properties:
      slug: { type: string, pattern: '^[a-z0-9-]{3,30}$' }
      displayName: { type: string }
      bio: { type: string }
      location: { type: string }
      bookingPolicy: { type: string }
      acceptingBookings: { type: boolean }
      showcase:
        type: array
        items:
          type: object
          additionalProperties: false
          required: [name, imageUrl]
          properties:
            name: { type: string }
            imageUrl: { type: string }
      services:
        type: array
        items:
          type: object
          additionalProperties: false
          required: [id, name, durationMin, priceText]
          properties:
            id: { type: string, format: uuid }
            name: { type: string }
            durationMin: { type: integer }
            priceText: { type: string }
  PublicBookingInput:
    type: object
    required: [serviceId, start, name, email]
    properties:
      id: { type: string, format: uuid }
      serviceId: { type: string, format: uuid }
      start: { type: string, format: date-time }
      name: { type: string, minLength: 1, maxLength: 80, pattern: \S }
      email: { type: string, minLength: 3, maxLength: 254 }
      styleId: { type: string, maxLength: 60 }
      analysisToken: { type: string, maxLength: 100 }
      answers: { $ref: ./analyses.yaml#/schemas/ConsultationAnswers }
  PublicBooking:
    type: object
    additionalProperties: false
    required: [id, token, start, end, timezone, status, serviceName]
    properties:
      id: { type: string, format: uuid }
      token: { type: string }
      start: { type: string, format: date-time }
      end: { type: string, format: date-time }
      timezone: { type: string }
      status: { $ref: ./booking.yaml#/schemas/AppointmentStatus }
      serviceName: { type: string }
  PublicAnalysis:
    type: object
    additionalProperties: false
    required: [token, status, error, eyeShape, features, recommendations]
    properties:
      token: { type: string }
      status: { type: string, enum: [pending, done, failed] }
      error: { type: [string, 'null'] }
      eyeShape:
        oneOf:
          - { $ref: ./common.yaml#/schemas/EyeShape }
          - { type: 'null' }
      features:
        type: array
        items: { type: string }
      recommendations:
        type: array
        items:
          type: object
          additionalProperties: false
          required: [styleId, name, reason, imageUrl]
          properties:
            styleId: { type: string }
            name: { type: string }
            reason: { type: string }
            imageUrl: { type: string }
