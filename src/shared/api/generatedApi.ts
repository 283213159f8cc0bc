import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Account",
  "Users",
  "Notifications",
  "UnreadNotificationCount",
  "Addresses",
  "Items",
  "Cards",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          params: {
            purpose: queryArg.purpose,
          },
        }),
        invalidatesTags: [],
      }),
      downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>(
        {
          query: (queryArg) => ({
            url: `/media/${encodeURIComponent(String(queryArg.directory))}/${encodeURIComponent(String(queryArg.id))}/${encodeURIComponent(String(queryArg.fileName))}`,
            params: {
              expires: queryArg.expires,
              signature: queryArg.signature,
            },
          }),
          providesTags: [],
        },
      ),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["Account"],
      }),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Users"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Notifications"],
      }),
      getUnreadNotificationCount: build.query<
        GetUnreadNotificationCountApiResponse,
        GetUnreadNotificationCountApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["Notifications", "UnreadNotificationCount"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["UnreadNotificationCount"],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({
          url: `/auth/signup`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: [],
      }),
      listAddresses: build.query<ListAddressesApiResponse, ListAddressesApiArg>(
        {
          query: () => ({ url: `/addresses` }),
          providesTags: ["Addresses"],
        },
      ),
      createAddress: build.mutation<
        CreateAddressApiResponse,
        CreateAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/addresses`,
          method: "POST",
          body: queryArg.addressBody,
        }),
        invalidatesTags: ["Addresses"],
      }),
      replaceAddress: build.mutation<
        ReplaceAddressApiResponse,
        ReplaceAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/addresses/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.addressBody,
        }),
        invalidatesTags: ["Addresses"],
      }),
      removeAddress: build.mutation<
        RemoveAddressApiResponse,
        RemoveAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/addresses/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Addresses"],
      }),
      publishItem: build.mutation<PublishItemApiResponse, PublishItemApiArg>({
        query: (queryArg) => ({
          url: `/items`,
          method: "POST",
          body: queryArg.listingBody,
          headers: {
            "idempotency-key": queryArg["idempotency-key"],
          },
        }),
        invalidatesTags: ["Items"],
      }),
      getItem: build.query<GetItemApiResponse, GetItemApiArg>({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Items"],
      }),
      editItem: build.mutation<EditItemApiResponse, EditItemApiArg>({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.listingChanges,
        }),
        invalidatesTags: ["Items"],
      }),
      removeItem: build.mutation<RemoveItemApiResponse, RemoveItemApiArg>({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Items"],
      }),
      reserveItem: build.mutation<ReserveItemApiResponse, ReserveItemApiArg>({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.id))}/reservation`,
          method: "PUT",
        }),
        invalidatesTags: ["Items"],
      }),
      unreserveItem: build.mutation<
        UnreserveItemApiResponse,
        UnreserveItemApiArg
      >({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.id))}/reservation`,
          method: "DELETE",
        }),
        invalidatesTags: ["Items"],
      }),
      listSellerItems: build.query<
        ListSellerItemsApiResponse,
        ListSellerItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/items`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Items"],
      }),
      getListingOptions: build.query<
        GetListingOptionsApiResponse,
        GetListingOptionsApiArg
      >({
        query: () => ({ url: `/listing-options` }),
        providesTags: [],
      }),
      listCards: build.query<ListCardsApiResponse, ListCardsApiArg>({
        query: () => ({ url: `/cards` }),
        providesTags: ["Cards"],
      }),
      startCardSetup: build.mutation<
        StartCardSetupApiResponse,
        StartCardSetupApiArg
      >({
        query: () => ({ url: `/card-setups`, method: "POST" }),
        invalidatesTags: [],
      }),
      completeCardSetup: build.mutation<
        CompleteCardSetupApiResponse,
        CompleteCardSetupApiArg
      >({
        query: (queryArg) => ({
          url: `/card-setups/${encodeURIComponent(String(queryArg.id))}/complete`,
          method: "POST",
        }),
        invalidatesTags: ["Cards"],
      }),
      removeCard: build.mutation<RemoveCardApiResponse, RemoveCardApiArg>({
        query: (queryArg) => ({
          url: `/cards/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Cards"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Default Response */ {
  status: string;
};
export type GetHealthApiArg = void;
export type UploadPhotoApiResponse = /** status 201 Default Response */ {
  url: string;
};
export type UploadPhotoApiArg = {
  purpose?: PhotoPurpose;
};
export type DownloadMediaApiResponse = unknown;
export type DownloadMediaApiArg = {
  expires?: number;
  signature?: string;
  directory: string;
  id: string;
  fileName: string;
};
export type GetAccountApiResponse = /** status 200 Default Response */ Account;
export type GetAccountApiArg = void;
export type GetUserApiResponse = /** status 200 Default Response */ User;
export type GetUserApiArg = {
  id: string;
};
export type ListNotificationsApiResponse = /** status 200 Default Response */ {
  items: Notification[];
  nextCursor: string | null;
};
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetUnreadNotificationCountApiResponse =
  /** status 200 Default Response */ {
    unreadCount: number;
  };
export type GetUnreadNotificationCountApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  body: {
    lastReadId: string;
  };
};
export type SignUpApiResponse = /** status 201 Default Response */ AuthResult;
export type SignUpApiArg = {
  body: {
    email: string;
    username: string;
    password: string;
    deviceName?: string;
  };
};
export type SignInApiResponse = /** status 200 Default Response */ AuthResult;
export type SignInApiArg = {
  body: {
    email?: string;
    username?: string;
    password: string;
    deviceName?: string;
  };
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ListAddressesApiResponse = /** status 200 Default Response */ {
  items: Address[];
  nextCursor: string | null;
};
export type ListAddressesApiArg = void;
export type CreateAddressApiResponse =
  /** status 201 Default Response */ Address;
export type CreateAddressApiArg = {
  addressBody: AddressBody;
};
export type ReplaceAddressApiResponse =
  /** status 200 Default Response */ Address;
export type ReplaceAddressApiArg = {
  id: string;
  addressBody: AddressBody;
};
export type RemoveAddressApiResponse = unknown;
export type RemoveAddressApiArg = {
  id: string;
};
export type PublishItemApiResponse =
  /** status 201 Default Response */ ItemDetail;
export type PublishItemApiArg = {
  "idempotency-key"?: string;
  listingBody: ListingBody;
};
export type GetItemApiResponse = /** status 200 Default Response */ ItemDetail;
export type GetItemApiArg = {
  id: string;
};
export type EditItemApiResponse = /** status 200 Default Response */ ItemDetail;
export type EditItemApiArg = {
  id: string;
  listingChanges: ListingChanges;
};
export type RemoveItemApiResponse =
  /** status 200 Default Response */ ItemDetail;
export type RemoveItemApiArg = {
  id: string;
};
export type ReserveItemApiResponse =
  /** status 200 Default Response */ ItemDetail;
export type ReserveItemApiArg = {
  id: string;
};
export type UnreserveItemApiResponse =
  /** status 200 Default Response */ ItemDetail;
export type UnreserveItemApiArg = {
  id: string;
};
export type ListSellerItemsApiResponse = /** status 200 Default Response */ {
  items: Item[];
  nextCursor: string | null;
};
export type ListSellerItemsApiArg = {
  cursor?: string;
  limit?: number;
  id: string;
};
export type GetListingOptionsApiResponse =
  /** status 200 Default Response */ ListingOptions;
export type GetListingOptionsApiArg = void;
export type ListCardsApiResponse = /** status 200 Default Response */ {
  items: Card[];
  nextCursor: string | null;
};
export type ListCardsApiArg = void;
export type StartCardSetupApiResponse =
  /** status 201 Default Response */ CardSetup;
export type StartCardSetupApiArg = void;
export type CompleteCardSetupApiResponse =
  /** status 200 `card` is null when the user left the page unfinished. */ CardSetupResult;
export type CompleteCardSetupApiArg = {
  id: string;
};
export type RemoveCardApiResponse = unknown;
export type RemoveCardApiArg = {
  id: string;
};
export type ErrorBody = {
  code: string;
  message: string;
  fieldErrors?: {
    [key: string]: string;
  };
};
export type PhotoPurpose = "listing" | "avatar" | "message" | "claim";
export type Badge = "verified" | "fast_shipper" | "top_rated";
export type Account = {
  id: string;
  username: string;
  avatarUrl: string | null;
  bio: string;
  verified: boolean;
  badges: Badge[];
  ratingAvg: number;
  ratingCount: number;
  followerCount: number;
  createdAt: string;
  deletedAt: string | null;
  email: string;
  emailVerified: boolean;
  role: "user" | "moderator";
  payoutReady: boolean;
};
export type User = {
  id: string;
  username: string;
  avatarUrl: string | null;
  bio: string;
  verified: boolean;
  badges: Badge[];
  ratingAvg: number;
  ratingCount: number;
  followerCount: number;
  createdAt: string;
  deletedAt: string | null;
};
export type Photo = {
  /** Stays the same when signed URLs change. */
  id: string;
  blurhash: string;
  cardUrl: string;
  detailUrl: string;
  zoomUrl: string;
};
export type Notification = {
  id: string;
  type: string;
  title: string;
  body: string;
  path: string;
  photo: Photo | null;
  isPushEnabled: boolean;
  isRead: boolean;
  createdAt: string;
};
export type AuthResult = {
  token: string;
  user: Account;
};
export type Address = {
  id: string;
  fullName: string;
  line1: string;
  line2: string | null;
  city: string;
  postcode: string;
};
export type AddressBody = {
  fullName: string;
  line1: string;
  line2?: string | null;
  city: string;
  postcode: string;
};
export type Category = "clothing" | "shoes" | "bags" | "accessories";
export type Condition = "new_with_tags" | "like_new" | "good" | "fair";
export type ParcelSize = "small" | "medium" | "large";
export type DisplayStatus = "active" | "reserved" | "sold" | "removed";
export type ItemAction =
  "buy" | "offer" | "message" | "edit" | "reserve" | "unreserve" | "delete";
export type ItemDetail = {
  id: string;
  sellerId: string;
  title: string;
  description: string;
  category: Category;
  brand: string | null;
  size: string | null;
  condition: Condition | null;
  department: string | null;
  itemType: string | null;
  colour: string | null;
  material: string | null;
  styles: string[];
  priceMinor: number;
  shippingMinor: number;
  protectionMinor: number;
  totalMinor: number;
  currency: string;
  parcelSize: ParcelSize;
  photoUrls: string[];
  photos: Photo[];
  favouriteCount: number;
  status: "active" | "reserved" | "sold" | "removed";
  displayStatus: DisplayStatus;
  createdAt: string;
  seller: User;
  availableActions: ItemAction[];
};
export type ListingBody = {
  title: string;
  category: Category;
  priceMinor: number;
  parcelSize: ParcelSize;
  photoUrls: string[];
  description?: string;
  brand?: string | null;
  size?: string | null;
  condition?: Condition | null;
  department?: string | null;
  itemType?: string | null;
  colour?: string | null;
  material?: string | null;
  styles?: string[];
};
export type ListingChanges = {
  title?: string;
  category?: Category;
  priceMinor?: number;
  parcelSize?: ParcelSize;
  photoUrls?: string[];
  description?: string;
  brand?: string | null;
  size?: string | null;
  condition?: Condition | null;
  department?: string | null;
  itemType?: string | null;
  colour?: string | null;
  material?: string | null;
  styles?: string[];
};
export type Item = {
  id: string;
  sellerId: string;
  title: string;
  description: string;
  category: Category;
  brand: string | null;
  size: string | null;
  condition: Condition | null;
  department: string | null;
  itemType: string | null;
  colour: string | null;
  material: string | null;
  styles: string[];
  priceMinor: number;
  shippingMinor: number;
  protectionMinor: number;
  totalMinor: number;
  currency: string;
  parcelSize: ParcelSize;
  photoUrls: string[];
  photos: Photo[];
  favouriteCount: number;
  status: "active" | "reserved" | "sold" | "removed";
  displayStatus: DisplayStatus;
  createdAt: string;
};
export type VocabularyOption = {
  value: string;
  label: string;
};
export type ListingOptions = {
  itemTypes: {
    value: string;
    label: string;
    category: Category;
    parcelSize: ParcelSize;
  }[];
  sizes: {
    value: string;
    label: string;
    category: Category;
  }[];
  colours: {
    value: string;
    label: string;
    hex: string;
  }[];
  brands: VocabularyOption[];
  materials: VocabularyOption[];
  styles: VocabularyOption[];
  departments: VocabularyOption[];
  parcelSizes: {
    value: ParcelSize;
    shippingMinor: number;
  }[];
  limits: {
    maxTitleLength: number;
    maxDescriptionLength: number;
    maxPhotoCount: number;
    maxStyleCount: number;
    minPriceMinor: number;
    maxPriceMinor: number;
  };
};
export type Card = {
  id: string;
  brand: string;
  last4: string;
  expiryMonth: number;
  expiryYear: number;
};
export type CardSetup = {
  id: string;
  /** The provider's card entry page. */
  url: string;
};
export type CardSetupResult = {
  card: {
    id: string;
    brand: string;
    last4: string;
    expiryMonth: number;
    expiryYear: number;
  } | null;
};
export const {
  useGetHealthQuery,
  useUploadPhotoMutation,
  useDownloadMediaQuery,
  useGetAccountQuery,
  useGetUserQuery,
  useListNotificationsQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
  useSignUpMutation,
  useSignInMutation,
  useSignOutMutation,
  useListAddressesQuery,
  useCreateAddressMutation,
  useReplaceAddressMutation,
  useRemoveAddressMutation,
  usePublishItemMutation,
  useGetItemQuery,
  useEditItemMutation,
  useRemoveItemMutation,
  useReserveItemMutation,
  useUnreserveItemMutation,
  useListSellerItemsQuery,
  useGetListingOptionsQuery,
  useListCardsQuery,
  useStartCardSetupMutation,
  useCompleteCardSetupMutation,
  useRemoveCardMutation,
} = injectedRtkApi;
