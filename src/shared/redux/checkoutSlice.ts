import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { CheckoutBody } from '../api/generatedApi';
import { signedOut } from './sessionSlice';

export type AddressPurpose = 'delivery' | 'sender';

interface PaymentRequest {
  bodyJson: string;
  idempotencyKey: string;
}

interface CheckoutState {
  /** The last payment request, until the server gives a definite response. */
  pendingRequest: PaymentRequest | null;
  addressIds: Partial<Record<AddressPurpose, string>>;
  cardId: string | null;
}

const initialState: CheckoutState = {
  pendingRequest: null,
  addressIds: {},
  cardId: null,
};

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    paymentRequested(state, action: PayloadAction<PaymentRequest>) {
      state.pendingRequest = action.payload;
    },
    paymentRequestSettled(state) {
      state.pendingRequest = null;
    },
    addressSelected(
      state,
      { payload }: PayloadAction<{ purpose: AddressPurpose; id: string }>,
    ) {
      state.addressIds[payload.purpose] = payload.id;
    },
    cardSelected(state, action: PayloadAction<string>) {
      state.cardId = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {
  addressSelected,
  cardSelected,
  paymentRequested,
  paymentRequestSettled,
} = checkoutSlice.actions;

/** Repeats the key of a pending request with the same body, so that a retry cannot charge twice. */
export function createPaymentRequest(
  body: CheckoutBody,
  pendingRequest: PaymentRequest | null,
): PaymentRequest {
  const bodyJson = JSON.stringify(body);

  return pendingRequest?.bodyJson === bodyJson
    ? pendingRequest
    : { bodyJson, idempotencyKey: nanoid() };
}
