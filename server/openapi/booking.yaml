paths:
  availability:
    get:
      operationId: getAvailability
      summary: Read the availability; 404 until it is first saved
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Availability' }
        default: { $ref: ./common.yaml#/responses/Error }
    put:
      operationId: putAvailability
      summary: Replace the availability
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/AvailabilityInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Availability' }
        default: { $ref: ./common.yaml#/responses/Error }
  availabilityConflicts:
    post:
      operationId: listAvailabilityConflicts
      summary: List future appointments that the given availability would not cover
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/AvailabilityInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/schemas/Appointment' }
        default: { $ref: ./common.yaml#/responses/Error }
  slots:
    get:
      operationId: listOwnSlots
      summary: List the owner's free slots
      parameters:
        - name: serviceId
          in: query
          required: false
          schema: { type: string, format: uuid }
        - name: from
          in: query
          required: true
          schema: { type: string, format: date }
        - name: to
          in: query
          required: true
          schema: { type: string, format: date }
        - name: appointmentId
          in: query
          description: Lists the slots that this appointment can move to, instead of a service's.
          required: false
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/SlotList' }
        default: { $ref: ./common.yaml#/responses/Error }
  appointments:
    get:
      operationId: listAppointments
      summary: List appointments
      parameters:
        - name: from
          in: query
          required: false
          allowReserved: true
          schema: { type: string, format: date-time }
        - name: to
          in: query
          required: false
          allowReserved: true
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/schemas/Appointment' }
        default: { $ref: ./common.yaml#/responses/Error }
    post:
      operationId: createAppointment
      summary: Book a client; a retry with the same id returns the same appointment
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/AppointmentInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Appointment' }
        default: { $ref: ./common.yaml#/responses/Error }
  appointment:
    get:
      operationId: getAppointment
      summary: Read an appointment
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Appointment' }
        default: { $ref: ./common.yaml#/responses/Error }
    patch:
      operationId: updateAppointment
      summary: Change the status, time, links or notes
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/AppointmentChanges' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Appointment' }
        default: { $ref: ./common.yaml#/responses/Error }
    delete:
      operationId: deleteAppointment
      summary: Delete an appointment; a future one is cancelled first
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: Success. }
        default: { $ref: ./common.yaml#/responses/Error }
  appointmentEmails:
    post:
      operationId: resendAppointmentEmails
      summary: Queue the failed mails again
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/schemas/Appointment' }
        default: { $ref: ./common.yaml#/responses/Error }
schemas:
  WeeklyRange:
    type: object
    additionalProperties: false
    required: [weekday, start, end]
    properties:
      weekday: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
      start: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
      end: { type: string, pattern: '^(([01]\d|2[0-3]):[0-5]\d|24:00)$' }
  DateRange:
    type: object
    additionalProperties: false
    required: [from, to]
    properties:
      from: { type: string, format: date }
      to: { type: string, format: date }
    description: Both dates are inclusive.
  Availability:
    type: object
    additionalProperties: false
    required:
      [
        ownerId,
        weekly,
        slotMinutes,
        bufferMinutes,
        timezone,
        acceptingBookings,
        timeOff,
        minimumNoticeHours,
        bookingWindowDays,
        updatedAt,
      ]
    properties:
      ownerId: { type: string, format: uuid }
      weekly:
        type: array
        maxItems: 70
        items: { $ref: '#/schemas/WeeklyRange' }
      slotMinutes: { type: integer, minimum: 15, maximum: 240 }
      bufferMinutes: { type: integer, minimum: 0, maximum: 240 }
      timezone: { type: string, maxLength: 64 }
      acceptingBookings: { type: boolean }
      timeOff:
        type: array
        items: { $ref: '#/schemas/DateRange' }
      minimumNoticeHours: { type: integer, minimum: 2 }
      bookingWindowDays: { type: integer, minimum: 1, maximum: 365 }
      updatedAt: { type: string, format: date-time }
  AvailabilityInput:
    type: object
    required: [weekly, slotMinutes, bufferMinutes, timezone, acceptingBookings, updatedAt]
    properties:
      weekly:
        type: array
        maxItems: 70
        items: { $ref: '#/schemas/WeeklyRange' }
      slotMinutes: { type: integer, minimum: 15, maximum: 240 }
      bufferMinutes: { type: integer, minimum: 0, maximum: 240 }
      timezone: { type: string, maxLength: 64 }
      acceptingBookings: { type: boolean }
      timeOff:
        type: array
        maxItems: 100
        items: { $ref: '#/schemas/DateRange' }
      minimumNoticeHours: { type: integer, minimum: 2, maximum: 720 }
      bookingWindowDays: { type: integer, minimum: 1, maximum: 365 }
      updatedAt: { type: string, format: date-time }
  AppointmentStatus:
    type: string
    enum: [requested, confirmed, cancelled, done, no-show]
  EmailLog:
    type: object
    additionalProperties: false
    required: [id, appointmentId, to, kind, state, attempts]
    properties:
      id: { type: string, format: uuid }
      appointmentId: { type: string, format: uuid }
      to: { type: string }
      kind: { type: string, enum: [confirm, cancel, reschedule, reminder] }
      state: { type: string, enum: [queued, sent, failed] }
      attempts: { type: integer, minimum: 0 }
  Appointment:
    type: object
    additionalProperties: false
    required:
      [
        id,
        ownerId,
        createdAt,
        updatedAt,
        clientId,
        serviceId,
        serviceName,
        priceText,
        start,
        end,
        status,
        source,
        consultationId,
        lookId,
        mapId,
        notes,
        externalEventIds,
        emailLogs,
      ]
    properties:
      id: { type: string, format: uuid }
      ownerId: { type: string, format: uuid }
      createdAt: { type: string, format: date-time }
      updatedAt: { type: string, format: date-time }
      clientId:
        type: [string, 'null']
        format: uuid
        description: null after the client is deleted.
      serviceId: { type: [string, 'null'], format: uuid }
      serviceName: { type: string }
      priceText: { type: string }
      start: { type: string, format: date-time }
      end: { type: string, format: date-time }
      status: { $ref: '#/schemas/AppointmentStatus' }
      source: { type: string, enum: [app, studio] }
      consultationId: { type: [string, 'null'], format: uuid }
      lookId: { type: [string, 'null'], format: uuid }
      mapId: { type: [string, 'null'], format: uuid }
      notes: { type: string }
      externalEventIds:
        type: object
        additionalProperties: false
        properties:
          google: { type: string }
          device: { type: string }
      emailLogs:
        type: array
        items: { $ref: '#/schemas/EmailLog' }
  AppointmentInput:
    type: object
    required: [clientId, serviceId, start]
    properties:
      id: { type: string, format: uuid }
      clientId: { type: string, format: uuid }
      serviceId: { type: string, format: uuid }
      start: { type: string, format: date-time }
      status: { type: string, enum: [requested, confirmed] }
      consultationId: { type: [string, 'null'], format: uuid }
      lookId: { type: [string, 'null'], format: uuid }
      mapId: { type: [string, 'null'], format: uuid }
      notes: { type: string, maxLength: 2000 }
      ignoreBuffer: { type: boolean, description: Allows a gap shorter than the buffer. }
  AppointmentChanges:
    type: object
    properties:
      status: { $ref: '#/schemas/AppointmentStatus' }
      start: { type: string, format: date-time }
      lookId: { type: [string, 'null'], format: uuid }
      mapId: { type: [string, 'null'], format: uuid }
      notes: { type: string, maxLength: 2000 }
      deviceEventId: { type: [string, 'null'], maxLength: 200 }
      ignoreBuffer: { type: boolean, description: Allows a gap shorter than the buffer. }
  Slot:
    type: object
    additionalProperties: false
    required: [start, end]
    properties:
      start: { type: string, format: date-time }
      end: { type: string, format: date-time }
  SlotList:
    type: object
    additionalProperties: false
    required: [timezone, slots]
    properties:
      timezone: { type: string }
      slots:
        type: array
        items: { $ref: '#/schemas/Slot' }
