import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Account",
  "Users",
  "Notifications",
  "UnreadNotificationCount",
  "Devices",
  "Addresses",
  "Items",
  "Cards",
  "Wallet",
  "Identity",
  "Blocks",
  "Threads",
  "Offers",
  "Follows",
  "Favourites",
  "FitProfile",
  "Messages",
  "PayoutAccount",
  "Orders",
  "SavedSearches",
  "Shows",
  "ShowIngest",
  "ShowMessages",
  "Checkouts",
  "BundleDiscounts",
  "Moderation",
  "Reviews",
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
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Account", "Users"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "DELETE",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getNotificationPreferences: build.query<
        GetNotificationPreferencesApiResponse,
        GetNotificationPreferencesApiArg
      >({
        query: () => ({ url: `/me/notification-preferences` }),
        providesTags: [],
      }),
      updateNotificationPreference: build.mutation<
        UpdateNotificationPreferenceApiResponse,
        UpdateNotificationPreferenceApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notification-preferences`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: [],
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
      getAppLinkPage: build.query<
        GetAppLinkPageApiResponse,
        GetAppLinkPageApiArg
      >({
        query: (queryArg) => ({
          url: `/open`,
          params: {
            path: queryArg.path,
          },
        }),
        providesTags: [],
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
      requestEmailVerification: build.mutation<
        RequestEmailVerificationApiResponse,
        RequestEmailVerificationApiArg
      >({
        query: () => ({ url: `/me/email/codes`, method: "POST" }),
        invalidatesTags: [],
      }),
      verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
        query: (queryArg) => ({
          url: `/me/email/verification`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Account"],
      }),
      changeEmail: build.mutation<ChangeEmailApiResponse, ChangeEmailApiArg>({
        query: (queryArg) => ({
          url: `/me/email`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Account"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset/codes`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      resetPassword: build.mutation<
        ResetPasswordApiResponse,
        ResetPasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Devices"],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: () => ({ url: `/me/devices` }),
        providesTags: ["Devices"],
      }),
      signOutOtherDevices: build.mutation<
        SignOutOtherDevicesApiResponse,
        SignOutOtherDevicesApiArg
      >({
        query: () => ({ url: `/me/devices`, method: "DELETE" }),
        invalidatesTags: ["Devices"],
      }),
      signOutDevice: build.mutation<
        SignOutDeviceApiResponse,
        SignOutDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/me/devices/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Devices"],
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
      searchItems: build.query<SearchItemsApiResponse, SearchItemsApiArg>({
        query: (queryArg) => ({
          url: `/items`,
          params: {
            query: queryArg.query,
            category: queryArg.category,
            brand: queryArg.brand,
            size: queryArg.size,
            condition: queryArg.condition,
            itemType: queryArg.itemType,
            colour: queryArg.colour,
            material: queryArg.material,
            style: queryArg.style,
            department: queryArg.department,
            excludedBrand: queryArg.excludedBrand,
            excludedItemType: queryArg.excludedItemType,
            excludedColour: queryArg.excludedColour,
            excludedMaterial: queryArg.excludedMaterial,
            minPriceMinor: queryArg.minPriceMinor,
            maxPriceMinor: queryArg.maxPriceMinor,
            clothingSize: queryArg.clothingSize,
            shoeSize: queryArg.shoeSize,
            pitToPitMm: queryArg.pitToPitMm,
            waistMm: queryArg.waistMm,
            insideLegMm: queryArg.insideLegMm,
            sellerId: queryArg.sellerId,
            suggestedItemType: queryArg.suggestedItemType,
            sort: queryArg.sort,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Items"],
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
            status: queryArg.status,
          },
        }),
        providesTags: ["Items"],
      }),
      getInventorySummary: build.query<
        GetInventorySummaryApiResponse,
        GetInventorySummaryApiArg
      >({
        query: () => ({ url: `/me/inventory` }),
        providesTags: ["Items"],
      }),
      setListingsPaused: build.mutation<
        SetListingsPausedApiResponse,
        SetListingsPausedApiArg
      >({
        query: (queryArg) => ({
          url: `/me/inventory`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Items"],
      }),
      changeItemPrices: build.mutation<
        ChangeItemPricesApiResponse,
        ChangeItemPricesApiArg
      >({
        query: (queryArg) => ({
          url: `/me/inventory/price-changes`,
          method: "POST",
          body: queryArg.priceChange,
        }),
        invalidatesTags: ["Items"],
      }),
      removeItems: build.mutation<RemoveItemsApiResponse, RemoveItemsApiArg>({
        query: (queryArg) => ({
          url: `/me/inventory/removals`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Items"],
      }),
      relistItem: build.mutation<RelistItemApiResponse, RelistItemApiArg>({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.id))}/relist`,
          method: "POST",
        }),
        invalidatesTags: ["Items"],
      }),
      getListingOptions: build.query<
        GetListingOptionsApiResponse,
        GetListingOptionsApiArg
      >({
        query: () => ({ url: `/listing-options` }),
        providesTags: [],
      }),
      getPriceGuidance: build.query<
        GetPriceGuidanceApiResponse,
        GetPriceGuidanceApiArg
      >({
        query: (queryArg) => ({
          url: `/price-guidance`,
          params: {
            itemType: queryArg.itemType,
            brand: queryArg.brand,
          },
        }),
        providesTags: [],
      }),
      getItemSharePage: build.query<
        GetItemSharePageApiResponse,
        GetItemSharePageApiArg
      >({
        query: (queryArg) => ({
          url: `/share/items/${encodeURIComponent(String(queryArg.id))}`,
        }),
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
      getWallet: build.query<GetWalletApiResponse, GetWalletApiArg>({
        query: () => ({ url: `/wallet` }),
        providesTags: ["Wallet"],
      }),
      listWalletTransactions: build.query<
        ListWalletTransactionsApiResponse,
        ListWalletTransactionsApiArg
      >({
        query: (queryArg) => ({
          url: `/wallet/transactions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Wallet"],
      }),
      createStatementLink: build.mutation<
        CreateStatementLinkApiResponse,
        CreateStatementLinkApiArg
      >({
        query: () => ({ url: `/wallet/statement-links`, method: "POST" }),
        invalidatesTags: [],
      }),
      downloadStatement: build.query<
        DownloadStatementApiResponse,
        DownloadStatementApiArg
      >({
        query: (queryArg) => ({
          url: `/media/statement/${encodeURIComponent(String(queryArg.id))}/statement.csv`,
          params: {
            expires: queryArg.expires,
            signature: queryArg.signature,
          },
        }),
        providesTags: [],
      }),
      getIdentityState: build.query<
        GetIdentityStateApiResponse,
        GetIdentityStateApiArg
      >({
        query: () => ({ url: `/me/identity` }),
        providesTags: ["Identity"],
      }),
      startVerification: build.mutation<
        StartVerificationApiResponse,
        StartVerificationApiArg
      >({
        query: () => ({ url: `/me/identity/verifications`, method: "POST" }),
        invalidatesTags: ["Identity"],
      }),
      refreshIdentityState: build.mutation<
        RefreshIdentityStateApiResponse,
        RefreshIdentityStateApiArg
      >({
        query: () => ({ url: `/me/identity/refresh`, method: "POST" }),
        invalidatesTags: ["Identity", "Account", "Users"],
      }),
      listBlockedUsers: build.query<
        ListBlockedUsersApiResponse,
        ListBlockedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Blocks"],
      }),
      getBlockStatus: build.query<
        GetBlockStatusApiResponse,
        GetBlockStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
        }),
        providesTags: ["Blocks"],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
          method: "PUT",
        }),
        invalidatesTags: ["Blocks", "Threads", "Offers"],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
          method: "DELETE",
        }),
        invalidatesTags: ["Blocks", "Threads", "Offers"],
      }),
      countSearchResults: build.query<
        CountSearchResultsApiResponse,
        CountSearchResultsApiArg
      >({
        query: (queryArg) => ({
          url: `/search/count`,
          params: {
            query: queryArg.query,
            category: queryArg.category,
            brand: queryArg.brand,
            size: queryArg.size,
            condition: queryArg.condition,
            itemType: queryArg.itemType,
            colour: queryArg.colour,
            material: queryArg.material,
            style: queryArg.style,
            department: queryArg.department,
            excludedBrand: queryArg.excludedBrand,
            excludedItemType: queryArg.excludedItemType,
            excludedColour: queryArg.excludedColour,
            excludedMaterial: queryArg.excludedMaterial,
            minPriceMinor: queryArg.minPriceMinor,
            maxPriceMinor: queryArg.maxPriceMinor,
            clothingSize: queryArg.clothingSize,
            shoeSize: queryArg.shoeSize,
            pitToPitMm: queryArg.pitToPitMm,
            waistMm: queryArg.waistMm,
            insideLegMm: queryArg.insideLegMm,
            sellerId: queryArg.sellerId,
          },
        }),
        providesTags: ["Items"],
      }),
      listSizeMatches: build.query<
        ListSizeMatchesApiResponse,
        ListSizeMatchesApiArg
      >({
        query: (queryArg) => ({
          url: `/search/size-matches`,
          params: {
            clothingSize: queryArg.clothingSize,
            shoeSize: queryArg.shoeSize,
            itemId: queryArg.itemId,
          },
        }),
        providesTags: ["Items"],
      }),
      listSearchSuggestions: build.query<
        ListSearchSuggestionsApiResponse,
        ListSearchSuggestionsApiArg
      >({
        query: (queryArg) => ({
          url: `/search/suggestions`,
          params: {
            prefix: queryArg.prefix,
          },
        }),
        providesTags: [],
      }),
      interpretQuery: build.mutation<
        InterpretQueryApiResponse,
        InterpretQueryApiArg
      >({
        query: (queryArg) => ({
          url: `/search/interpretations`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      suggestListingDetails: build.mutation<
        SuggestListingDetailsApiResponse,
        SuggestListingDetailsApiArg
      >({
        query: (queryArg) => ({
          url: `/listing-suggestions`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getPersonalizedFeed: build.query<
        GetPersonalizedFeedApiResponse,
        GetPersonalizedFeedApiArg
      >({
        query: (queryArg) => ({
          url: `/feeds/personalized`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            category: queryArg.category,
            clothingSize: queryArg.clothingSize,
            shoeSize: queryArg.shoeSize,
          },
        }),
        providesTags: ["Items"],
      }),
      getFollowingFeed: build.query<
        GetFollowingFeedApiResponse,
        GetFollowingFeedApiArg
      >({
        query: (queryArg) => ({
          url: `/feeds/following`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            category: queryArg.category,
            clothingSize: queryArg.clothingSize,
            shoeSize: queryArg.shoeSize,
          },
        }),
        providesTags: ["Items", "Follows"],
      }),
      getRelatedItems: build.query<
        GetRelatedItemsApiResponse,
        GetRelatedItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.id))}/related`,
        }),
        providesTags: ["Items"],
      }),
      addFavourite: build.mutation<AddFavouriteApiResponse, AddFavouriteApiArg>(
        {
          query: (queryArg) => ({
            url: `/items/${encodeURIComponent(String(queryArg.id))}/favourite`,
            method: "PUT",
          }),
          invalidatesTags: ["Favourites"],
        },
      ),
      removeFavourite: build.mutation<
        RemoveFavouriteApiResponse,
        RemoveFavouriteApiArg
      >({
        query: (queryArg) => ({
          url: `/items/${encodeURIComponent(String(queryArg.id))}/favourite`,
          method: "DELETE",
        }),
        invalidatesTags: ["Favourites"],
      }),
      listFavourites: build.query<
        ListFavouritesApiResponse,
        ListFavouritesApiArg
      >({
        query: (queryArg) => ({
          url: `/favourites`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Favourites", "Items"],
      }),
      listFavouriteIds: build.query<
        ListFavouriteIdsApiResponse,
        ListFavouriteIdsApiArg
      >({
        query: () => ({ url: `/favourites/ids` }),
        providesTags: [],
      }),
      followUser: build.mutation<FollowUserApiResponse, FollowUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/follow`,
          method: "PUT",
        }),
        invalidatesTags: ["Follows"],
      }),
      unfollowUser: build.mutation<UnfollowUserApiResponse, UnfollowUserApiArg>(
        {
          query: (queryArg) => ({
            url: `/users/${encodeURIComponent(String(queryArg.id))}/follow`,
            method: "DELETE",
          }),
          invalidatesTags: ["Follows"],
        },
      ),
      listFollowedUsers: build.query<
        ListFollowedUsersApiResponse,
        ListFollowedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/follows`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Follows"],
      }),
      listFollowedIds: build.query<
        ListFollowedIdsApiResponse,
        ListFollowedIdsApiArg
      >({
        query: () => ({ url: `/follows/ids` }),
        providesTags: [],
      }),
      getFitProfile: build.query<GetFitProfileApiResponse, GetFitProfileApiArg>(
        {
          query: () => ({ url: `/me/fit-profile` }),
          providesTags: ["FitProfile"],
        },
      ),
      replaceFitProfile: build.mutation<
        ReplaceFitProfileApiResponse,
        ReplaceFitProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/me/fit-profile`,
          method: "PUT",
          body: queryArg.fitProfile,
        }),
        invalidatesTags: ["FitProfile"],
      }),
      openItemThread: build.mutation<
        OpenItemThreadApiResponse,
        OpenItemThreadApiArg
      >({
        query: (queryArg) => ({
          url: `/threads`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Threads"],
      }),
      listThreads: build.query<ListThreadsApiResponse, ListThreadsApiArg>({
        query: (queryArg) => ({
          url: `/threads`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            itemId: queryArg.itemId,
          },
        }),
        providesTags: ["Threads"],
      }),
      openOrderThread: build.mutation<
        OpenOrderThreadApiResponse,
        OpenOrderThreadApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/thread`,
          method: "POST",
        }),
        invalidatesTags: ["Threads"],
      }),
      getUnreadMessageCount: build.query<
        GetUnreadMessageCountApiResponse,
        GetUnreadMessageCountApiArg
      >({
        query: () => ({ url: `/threads/unread-count` }),
        providesTags: ["Threads"],
      }),
      getThread: build.query<GetThreadApiResponse, GetThreadApiArg>({
        query: (queryArg) => ({
          url: `/threads/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Threads"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/threads/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            afterId: queryArg.afterId,
            beforeId: queryArg.beforeId,
          },
        }),
        providesTags: ["Messages"],
      }),
      reserveForBuyer: build.mutation<
        ReserveForBuyerApiResponse,
        ReserveForBuyerApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${encodeURIComponent(String(queryArg.id))}/reservation`,
          method: "PUT",
        }),
        invalidatesTags: ["Threads", "Items"],
      }),
      getPayoutAccount: build.query<
        GetPayoutAccountApiResponse,
        GetPayoutAccountApiArg
      >({
        query: () => ({ url: `/payout-account` }),
        providesTags: ["PayoutAccount"],
      }),
      createOnboardingLink: build.mutation<
        CreateOnboardingLinkApiResponse,
        CreateOnboardingLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/payout-account/onboarding-links`,
          method: "POST",
          body: queryArg.onboardingBody,
        }),
        invalidatesTags: ["PayoutAccount"],
      }),
      refreshPayoutAccount: build.mutation<
        RefreshPayoutAccountApiResponse,
        RefreshPayoutAccountApiArg
      >({
        query: () => ({ url: `/payout-account/refresh`, method: "POST" }),
        invalidatesTags: ["PayoutAccount", "Account"],
      }),
      createWithdrawal: build.mutation<
        CreateWithdrawalApiResponse,
        CreateWithdrawalApiArg
      >({
        query: (queryArg) => ({
          url: `/withdrawals`,
          method: "POST",
          body: queryArg.withdrawalBody,
          headers: {
            "idempotency-key": queryArg["idempotency-key"],
          },
        }),
        invalidatesTags: ["Wallet"],
      }),
      makeOffer: build.mutation<MakeOfferApiResponse, MakeOfferApiArg>({
        query: (queryArg) => ({
          url: `/offers`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Offers", "Threads"],
      }),
      acceptOffer: build.mutation<AcceptOfferApiResponse, AcceptOfferApiArg>({
        query: (queryArg) => ({
          url: `/offers/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["Offers", "Threads"],
      }),
      declineOffer: build.mutation<DeclineOfferApiResponse, DeclineOfferApiArg>(
        {
          query: (queryArg) => ({
            url: `/offers/${encodeURIComponent(String(queryArg.id))}/decline`,
            method: "POST",
          }),
          invalidatesTags: ["Offers", "Threads"],
        },
      ),
      counterOffer: build.mutation<CounterOfferApiResponse, CounterOfferApiArg>(
        {
          query: (queryArg) => ({
            url: `/offers/${encodeURIComponent(String(queryArg.id))}/counter`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["Offers", "Threads"],
        },
      ),
      listThreadOffers: build.query<
        ListThreadOffersApiResponse,
        ListThreadOffersApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${encodeURIComponent(String(queryArg.id))}/offers`,
        }),
        providesTags: ["Offers"],
      }),
      getOfferQuote: build.query<GetOfferQuoteApiResponse, GetOfferQuoteApiArg>(
        {
          query: (queryArg) => ({
            url: `/items/${encodeURIComponent(String(queryArg.id))}/offer-quote`,
            params: {
              amountMinor: queryArg.amountMinor,
            },
          }),
          providesTags: ["Offers"],
        },
      ),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            role: queryArg.role,
            filter: queryArg.filter,
          },
        }),
        providesTags: ["Orders"],
      }),
      getOrderCounts: build.query<
        GetOrderCountsApiResponse,
        GetOrderCountsApiArg
      >({
        query: () => ({ url: `/orders/counts` }),
        providesTags: ["Orders"],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Orders"],
      }),
      createOrderLabel: build.mutation<
        CreateOrderLabelApiResponse,
        CreateOrderLabelApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/label`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Orders"],
      }),
      shipOrder: build.mutation<ShipOrderApiResponse, ShipOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/ship`,
          method: "POST",
        }),
        invalidatesTags: ["Orders"],
      }),
      confirmOrder: build.mutation<ConfirmOrderApiResponse, ConfirmOrderApiArg>(
        {
          query: (queryArg) => ({
            url: `/orders/${encodeURIComponent(String(queryArg.id))}/confirm`,
            method: "POST",
          }),
          invalidatesTags: ["Orders", "Items", "Wallet"],
        },
      ),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["Orders", "Items", "Wallet"],
      }),
      saveSearch: build.mutation<SaveSearchApiResponse, SaveSearchApiArg>({
        query: (queryArg) => ({
          url: `/saved-searches`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["SavedSearches"],
      }),
      listSavedSearches: build.query<
        ListSavedSearchesApiResponse,
        ListSavedSearchesApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-searches`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["SavedSearches"],
      }),
      markSavedSearchSeen: build.mutation<
        MarkSavedSearchSeenApiResponse,
        MarkSavedSearchSeenApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-searches/${encodeURIComponent(String(queryArg.id))}/seen`,
          method: "POST",
        }),
        invalidatesTags: ["SavedSearches"],
      }),
      removeSavedSearch: build.mutation<
        RemoveSavedSearchApiResponse,
        RemoveSavedSearchApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-searches/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["SavedSearches"],
      }),
      listShows: build.query<ListShowsApiResponse, ListShowsApiArg>({
        query: (queryArg) => ({
          url: `/shows`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            hostId: queryArg.hostId,
          },
        }),
        providesTags: ["Shows"],
      }),
      createShow: build.mutation<CreateShowApiResponse, CreateShowApiArg>({
        query: (queryArg) => ({
          url: `/shows`,
          method: "POST",
          body: queryArg.showBody,
        }),
        invalidatesTags: ["Shows"],
      }),
      getShow: build.query<GetShowApiResponse, GetShowApiArg>({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Shows"],
      }),
      getSharedShow: build.query<GetSharedShowApiResponse, GetSharedShowApiArg>(
        {
          query: (queryArg) => ({
            url: `/shared-shows/${encodeURIComponent(String(queryArg.shareSlug))}`,
          }),
          providesTags: ["Shows"],
        },
      ),
      startShow: build.mutation<StartShowApiResponse, StartShowApiArg>({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}/start`,
          method: "POST",
        }),
        invalidatesTags: ["Shows"],
      }),
      endShow: build.mutation<EndShowApiResponse, EndShowApiArg>({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}/end`,
          method: "POST",
        }),
        invalidatesTags: ["Shows"],
      }),
      pinShowItem: build.mutation<PinShowItemApiResponse, PinShowItemApiArg>({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}/pins/${encodeURIComponent(String(queryArg.itemId))}`,
          method: "PUT",
        }),
        invalidatesTags: ["Shows"],
      }),
      unpinShowItem: build.mutation<
        UnpinShowItemApiResponse,
        UnpinShowItemApiArg
      >({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}/pins/${encodeURIComponent(String(queryArg.itemId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Shows"],
      }),
      getShowSummary: build.query<
        GetShowSummaryApiResponse,
        GetShowSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}/summary`,
        }),
        providesTags: ["Shows"],
      }),
      getShowIngest: build.query<GetShowIngestApiResponse, GetShowIngestApiArg>(
        {
          query: (queryArg) => ({
            url: `/shows/${encodeURIComponent(String(queryArg.id))}/ingest`,
          }),
          providesTags: ["ShowIngest"],
        },
      ),
      authorizeStreamAccess: build.mutation<
        AuthorizeStreamAccessApiResponse,
        AuthorizeStreamAccessApiArg
      >({
        query: () => ({ url: `/webhooks/streams`, method: "POST" }),
        invalidatesTags: [],
      }),
      listShowMessages: build.query<
        ListShowMessagesApiResponse,
        ListShowMessagesApiArg
      >({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["ShowMessages"],
      }),
      sendShowMessage: build.mutation<
        SendShowMessageApiResponse,
        SendShowMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}/messages`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["ShowMessages"],
      }),
      deleteShowMessage: build.mutation<
        DeleteShowMessageApiResponse,
        DeleteShowMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}/messages/${encodeURIComponent(String(queryArg.messageId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["ShowMessages"],
      }),
      removeShowViewer: build.mutation<
        RemoveShowViewerApiResponse,
        RemoveShowViewerApiArg
      >({
        query: (queryArg) => ({
          url: `/shows/${encodeURIComponent(String(queryArg.id))}/viewers/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["ShowMessages"],
      }),
      getShowSharePage: build.query<
        GetShowSharePageApiResponse,
        GetShowSharePageApiArg
      >({
        query: (queryArg) => ({
          url: `/share/${encodeURIComponent(String(queryArg.shareSlug))}`,
        }),
        providesTags: [],
      }),
      getAndroidAppLinks: build.query<
        GetAndroidAppLinksApiResponse,
        GetAndroidAppLinksApiArg
      >({
        query: () => ({ url: `/.well-known/assetlinks.json` }),
        providesTags: [],
      }),
      getIosUniversalLinks: build.query<
        GetIosUniversalLinksApiResponse,
        GetIosUniversalLinksApiArg
      >({
        query: () => ({ url: `/.well-known/apple-app-site-association` }),
        providesTags: [],
      }),
      createCheckoutQuote: build.mutation<
        CreateCheckoutQuoteApiResponse,
        CreateCheckoutQuoteApiArg
      >({
        query: (queryArg) => ({
          url: `/checkout-quotes`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      startCheckout: build.mutation<
        StartCheckoutApiResponse,
        StartCheckoutApiArg
      >({
        query: (queryArg) => ({
          url: `/checkouts`,
          method: "POST",
          body: queryArg.checkoutBody,
          headers: {
            "idempotency-key": queryArg["idempotency-key"],
          },
        }),
        invalidatesTags: ["Checkouts", "Orders", "Items"],
      }),
      getCheckout: build.query<GetCheckoutApiResponse, GetCheckoutApiArg>({
        query: (queryArg) => ({
          url: `/checkouts/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Checkouts"],
      }),
      cancelCheckout: build.mutation<
        CancelCheckoutApiResponse,
        CancelCheckoutApiArg
      >({
        query: (queryArg) => ({
          url: `/checkouts/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["Checkouts", "Items"],
      }),
      getSellerBundleDiscounts: build.query<
        GetSellerBundleDiscountsApiResponse,
        GetSellerBundleDiscountsApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/bundle-discounts`,
        }),
        providesTags: ["BundleDiscounts"],
      }),
      getOwnBundleDiscounts: build.query<
        GetOwnBundleDiscountsApiResponse,
        GetOwnBundleDiscountsApiArg
      >({
        query: () => ({ url: `/me/bundle-discounts` }),
        providesTags: ["BundleDiscounts"],
      }),
      replaceBundleDiscounts: build.mutation<
        ReplaceBundleDiscountsApiResponse,
        ReplaceBundleDiscountsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/bundle-discounts`,
          method: "PUT",
          body: queryArg.bundleDiscounts,
        }),
        invalidatesTags: ["BundleDiscounts"],
      }),
      openClaim: build.mutation<OpenClaimApiResponse, OpenClaimApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/claims`,
          method: "POST",
          body: queryArg.claimBody,
        }),
        invalidatesTags: ["Orders"],
      }),
      getClaim: build.query<GetClaimApiResponse, GetClaimApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/claim`,
        }),
        providesTags: ["Orders"],
      }),
      respondToClaim: build.mutation<
        RespondToClaimApiResponse,
        RespondToClaimApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/claim/response`,
          method: "POST",
          body: queryArg.claimResponseBody,
        }),
        invalidatesTags: ["Orders"],
      }),
      withdrawClaim: build.mutation<
        WithdrawClaimApiResponse,
        WithdrawClaimApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/claim/withdraw`,
          method: "POST",
        }),
        invalidatesTags: ["Orders", "Items", "Wallet"],
      }),
      decideClaim: build.mutation<DecideClaimApiResponse, DecideClaimApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/claim/decision`,
          method: "POST",
          body: queryArg.claimDecisionBody,
        }),
        invalidatesTags: ["Orders", "Moderation"],
      }),
      listOpenClaims: build.query<
        ListOpenClaimsApiResponse,
        ListOpenClaimsApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/claims`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Moderation"],
      }),
      createReview: build.mutation<CreateReviewApiResponse, CreateReviewApiArg>(
        {
          query: (queryArg) => ({
            url: `/orders/${encodeURIComponent(String(queryArg.id))}/reviews`,
            method: "POST",
            body: queryArg.reviewBody,
          }),
          invalidatesTags: ["Reviews", "Orders", "Users"],
        },
      ),
      listUserReviews: build.query<
        ListUserReviewsApiResponse,
        ListUserReviewsApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Reviews"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.reportBody,
          }),
          invalidatesTags: ["Moderation"],
        },
      ),
      listOpenCases: build.query<ListOpenCasesApiResponse, ListOpenCasesApiArg>(
        {
          query: (queryArg) => ({
            url: `/moderation/cases`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              queue: queryArg.queue,
            },
          }),
          providesTags: ["Moderation"],
        },
      ),
      getCase: build.query<GetCaseApiResponse, GetCaseApiArg>({
        query: (queryArg) => ({
          url: `/moderation/cases/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["Moderation"],
      }),
      decideCase: build.mutation<DecideCaseApiResponse, DecideCaseApiArg>({
        query: (queryArg) => ({
          url: `/moderation/cases/${encodeURIComponent(String(queryArg.id))}/decision`,
          method: "POST",
          body: queryArg.caseDecisionBody,
        }),
        invalidatesTags: ["Moderation", "Items", "Reviews", "Users"],
      }),
      listVerificationCases: build.query<
        ListVerificationCasesApiResponse,
        ListVerificationCasesApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/verifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Moderation"],
      }),
      decideVerification: build.mutation<
        DecideVerificationApiResponse,
        DecideVerificationApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/verifications/${encodeURIComponent(String(queryArg.id))}/decision`,
          method: "POST",
          body: queryArg.verificationDecisionBody,
        }),
        invalidatesTags: ["Moderation", "Users"],
      }),
      getQueueCounts: build.query<
        GetQueueCountsApiResponse,
        GetQueueCountsApiArg
      >({
        query: () => ({ url: `/moderation/queue-counts` }),
        providesTags: ["Moderation"],
      }),
      listOpenFlags: build.query<ListOpenFlagsApiResponse, ListOpenFlagsApiArg>(
        {
          query: (queryArg) => ({
            url: `/moderation/flags`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["Moderation"],
        },
      ),
      resolveFlag: build.mutation<ResolveFlagApiResponse, ResolveFlagApiArg>({
        query: (queryArg) => ({
          url: `/moderation/flags/${encodeURIComponent(String(queryArg.id))}/resolve`,
          method: "POST",
          body: queryArg.reasonBody,
        }),
        invalidatesTags: ["Moderation"],
      }),
      listSuspensions: build.query<
        ListSuspensionsApiResponse,
        ListSuspensionsApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/suspensions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Moderation"],
      }),
      liftSuspension: build.mutation<
        LiftSuspensionApiResponse,
        LiftSuspensionApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/suspensions/${encodeURIComponent(String(queryArg.id))}/lift`,
          method: "POST",
          body: queryArg.reasonBody,
        }),
        invalidatesTags: ["Moderation"],
      }),
      endShowAsModerator: build.mutation<
        EndShowAsModeratorApiResponse,
        EndShowAsModeratorApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/shows/${encodeURIComponent(String(queryArg.id))}/end`,
          method: "POST",
          body: queryArg.reasonBody,
        }),
        invalidatesTags: ["Moderation", "Shows"],
      }),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/audit-log`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Moderation"],
      }),
      getDeletionPreview: build.query<
        GetDeletionPreviewApiResponse,
        GetDeletionPreviewApiArg
      >({
        query: () => ({ url: `/me/deletion` }),
        providesTags: ["Account", "Orders", "Wallet"],
      }),
      deleteSuspendedAccount: build.mutation<
        DeleteSuspendedAccountApiResponse,
        DeleteSuspendedAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/suspended-account/deletion`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getAccountDeletionPage: build.query<
        GetAccountDeletionPageApiResponse,
        GetAccountDeletionPageApiArg
      >({
        query: () => ({ url: `/delete-account` }),
        providesTags: [],
      }),
      createDataExport: build.mutation<
        CreateDataExportApiResponse,
        CreateDataExportApiArg
      >({
        query: () => ({ url: `/me/exports`, method: "POST" }),
        invalidatesTags: [],
      }),
      exportSuspendedAccount: build.mutation<
        ExportSuspendedAccountApiResponse,
        ExportSuspendedAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/suspended-account/exports`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      downloadDataExport: build.query<
        DownloadDataExportApiResponse,
        DownloadDataExportApiArg
      >({
        query: (queryArg) => ({
          url: `/media/export/${encodeURIComponent(String(queryArg.id))}/rehang-data.json`,
          params: {
            expires: queryArg.expires,
            signature: queryArg.signature,
          },
        }),
        providesTags: [],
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
export type UpdateProfileApiResponse =
  /** status 200 Default Response */ Account;
export type UpdateProfileApiArg = {
  body: {
    avatarUrl?: string | null;
    bio?: string;
  };
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  body: {
    password: string;
  };
};
export type GetNotificationPreferencesApiResponse =
  /** status 200 Default Response */ NotificationPreferences;
export type GetNotificationPreferencesApiArg = void;
export type UpdateNotificationPreferenceApiResponse = unknown;
export type UpdateNotificationPreferenceApiArg = {
  body: {
    channel: "push" | "email";
    topic: NotificationTopic;
    isEnabled: boolean;
  };
};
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
export type GetAppLinkPageApiResponse = unknown;
export type GetAppLinkPageApiArg = {
  path: string;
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
export type RequestEmailVerificationApiResponse = unknown;
export type RequestEmailVerificationApiArg = void;
export type VerifyEmailApiResponse = /** status 200 Default Response */ Account;
export type VerifyEmailApiArg = {
  body: {
    code: string;
  };
};
export type ChangeEmailApiResponse = /** status 200 Default Response */ Account;
export type ChangeEmailApiArg = {
  body: {
    email: string;
    password: string;
  };
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  body: {
    email: string;
  };
};
export type ResetPasswordApiResponse =
  /** status 200 Default Response */ AuthResult;
export type ResetPasswordApiArg = {
  body: {
    email: string;
    code: string;
    newPassword: string;
    deviceName?: string;
  };
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  body: {
    password: string;
    newPassword: string;
  };
};
export type ListDevicesApiResponse = /** status 200 Default Response */ {
  items: Device[];
};
export type ListDevicesApiArg = void;
export type SignOutOtherDevicesApiResponse = unknown;
export type SignOutOtherDevicesApiArg = void;
export type SignOutDeviceApiResponse = unknown;
export type SignOutDeviceApiArg = {
  id: string;
};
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
export type SearchItemsApiResponse =
  /** status 200 Default Response */ SearchPage;
export type SearchItemsApiArg = {
  query?: string;
  category?: Category[];
  brand?: string[];
  size?: string[];
  condition?: Condition[];
  itemType?: string[];
  colour?: string[];
  material?: string[];
  style?: string[];
  department?: string[];
  excludedBrand?: string[];
  excludedItemType?: string[];
  excludedColour?: string[];
  excludedMaterial?: string[];
  minPriceMinor?: number;
  maxPriceMinor?: number;
  clothingSize?: string[];
  shoeSize?: string[];
  pitToPitMm?: number;
  waistMm?: number;
  insideLegMm?: number;
  sellerId?: string;
  suggestedItemType?: string[];
  sort?: SearchSort;
  cursor?: string;
  limit?: number;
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
  /** Active includes paused items, and sold those that a purchase holds. */
  status?: "active" | "reserved" | "sold";
  id: string;
};
export type GetInventorySummaryApiResponse =
  /** status 200 Default Response */ InventorySummary;
export type GetInventorySummaryApiArg = void;
export type SetListingsPausedApiResponse =
  /** status 200 Default Response */ InventorySummary;
export type SetListingsPausedApiArg = {
  body: {
    listingsPaused: boolean;
  };
};
export type ChangeItemPricesApiResponse =
  /** status 200 Default Response */ InventorySummary;
export type ChangeItemPricesApiArg = {
  /** Takes exactly one of `priceMinor` and `discountPercent`. */
  priceChange: PriceChange;
};
export type RemoveItemsApiResponse =
  /** status 200 Default Response */ InventorySummary;
export type RemoveItemsApiArg = {
  body: {
    itemIds: string[];
  };
};
export type RelistItemApiResponse =
  /** status 201 Default Response */ ItemDetail;
export type RelistItemApiArg = {
  id: string;
};
export type GetListingOptionsApiResponse =
  /** status 200 Default Response */ ListingOptions;
export type GetListingOptionsApiArg = void;
export type GetPriceGuidanceApiResponse = /** status 200 Default Response */ {
  range: {
    lowMinor: number;
    highMinor: number;
    saleCount: number;
  } | null;
};
export type GetPriceGuidanceApiArg = {
  itemType: string;
  brand?: string;
};
export type GetItemSharePageApiResponse = unknown;
export type GetItemSharePageApiArg = {
  id: string;
};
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
export type GetWalletApiResponse = /** status 200 Default Response */ Wallet;
export type GetWalletApiArg = void;
export type ListWalletTransactionsApiResponse =
  /** status 200 Default Response */ {
    items: WalletTransaction[];
    nextCursor: string | null;
  };
export type ListWalletTransactionsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateStatementLinkApiResponse =
  /** status 201 Default Response */ StatementLink;
export type CreateStatementLinkApiArg = void;
export type DownloadStatementApiResponse = unknown;
export type DownloadStatementApiArg = {
  expires?: number;
  signature?: string;
  id: string;
};
export type GetIdentityStateApiResponse =
  /** status 200 Default Response */ IdentityState;
export type GetIdentityStateApiArg = void;
export type StartVerificationApiResponse = /** status 200 Default Response */ {
  url: string;
};
export type StartVerificationApiArg = void;
export type RefreshIdentityStateApiResponse =
  /** status 200 Default Response */ IdentityState;
export type RefreshIdentityStateApiArg = void;
export type ListBlockedUsersApiResponse = /** status 200 Default Response */ {
  items: User[];
  nextCursor: string | null;
};
export type ListBlockedUsersApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetBlockStatusApiResponse = /** status 200 Default Response */ {
  isBlocked: boolean;
};
export type GetBlockStatusApiArg = {
  id: string;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  id: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  id: string;
};
export type CountSearchResultsApiResponse =
  /** status 200 Default Response */ ResultCount;
export type CountSearchResultsApiArg = {
  query?: string;
  category?: Category[];
  brand?: string[];
  size?: string[];
  condition?: Condition[];
  itemType?: string[];
  colour?: string[];
  material?: string[];
  style?: string[];
  department?: string[];
  excludedBrand?: string[];
  excludedItemType?: string[];
  excludedColour?: string[];
  excludedMaterial?: string[];
  minPriceMinor?: number;
  maxPriceMinor?: number;
  clothingSize?: string[];
  shoeSize?: string[];
  pitToPitMm?: number;
  waistMm?: number;
  insideLegMm?: number;
  sellerId?: string;
};
export type ListSizeMatchesApiResponse = /** status 200 Default Response */ {
  ids: string[];
};
export type ListSizeMatchesApiArg = {
  clothingSize?: string[];
  shoeSize?: string[];
  itemId: string[];
};
export type ListSearchSuggestionsApiResponse =
  /** status 200 Default Response */ {
    suggestions: string[];
  };
export type ListSearchSuggestionsApiArg = {
  prefix: string;
};
export type InterpretQueryApiResponse =
  /** status 200 Default Response */ QueryInterpretation;
export type InterpretQueryApiArg = {
  body: {
    text: string;
  };
};
export type SuggestListingDetailsApiResponse =
  /** status 200 Default Response */ ListingSuggestion;
export type SuggestListingDetailsApiArg = {
  body: {
    title: string;
  };
};
export type GetPersonalizedFeedApiResponse =
  /** status 200 Default Response */ {
    items: Item[];
    nextCursor: string | null;
  };
export type GetPersonalizedFeedApiArg = {
  cursor?: string;
  limit?: number;
  category?: Category;
  clothingSize?: string[];
  shoeSize?: string[];
};
export type GetFollowingFeedApiResponse = /** status 200 Default Response */ {
  items: Item[];
  nextCursor: string | null;
};
export type GetFollowingFeedApiArg = {
  cursor?: string;
  limit?: number;
  category?: Category;
  clothingSize?: string[];
  shoeSize?: string[];
};
export type GetRelatedItemsApiResponse = /** status 200 Default Response */ {
  sellerItems: Item[];
  similarItems: Item[];
};
export type GetRelatedItemsApiArg = {
  id: string;
};
export type AddFavouriteApiResponse = /** status 200 Default Response */ {
  favouriteCount: number;
};
export type AddFavouriteApiArg = {
  id: string;
};
export type RemoveFavouriteApiResponse = /** status 200 Default Response */ {
  favouriteCount: number;
};
export type RemoveFavouriteApiArg = {
  id: string;
};
export type ListFavouritesApiResponse = /** status 200 Default Response */ {
  items: Item[];
  nextCursor: string | null;
};
export type ListFavouritesApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListFavouriteIdsApiResponse = /** status 200 Default Response */ {
  ids: string[];
};
export type ListFavouriteIdsApiArg = void;
export type FollowUserApiResponse = /** status 200 Default Response */ User;
export type FollowUserApiArg = {
  id: string;
};
export type UnfollowUserApiResponse = /** status 200 Default Response */ User;
export type UnfollowUserApiArg = {
  id: string;
};
export type ListFollowedUsersApiResponse = /** status 200 Default Response */ {
  items: User[];
  nextCursor: string | null;
};
export type ListFollowedUsersApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListFollowedIdsApiResponse = /** status 200 Default Response */ {
  ids: string[];
};
export type ListFollowedIdsApiArg = void;
export type GetFitProfileApiResponse =
  /** status 200 Default Response */ FitProfile;
export type GetFitProfileApiArg = void;
export type ReplaceFitProfileApiResponse =
  /** status 200 Default Response */ FitProfile;
export type ReplaceFitProfileApiArg = {
  fitProfile: FitProfile;
};
export type OpenItemThreadApiResponse =
  /** status 200 Default Response */ ThreadDetail;
export type OpenItemThreadApiArg = {
  body: {
    itemId: string;
  };
};
export type ListThreadsApiResponse = /** status 200 Default Response */ {
  items: ChatThread[];
  nextCursor: string | null;
};
export type ListThreadsApiArg = {
  cursor?: string;
  limit?: number;
  itemId?: string;
};
export type OpenOrderThreadApiResponse =
  /** status 200 Default Response */ ThreadDetail;
export type OpenOrderThreadApiArg = {
  id: string;
};
export type GetUnreadMessageCountApiResponse =
  /** status 200 Default Response */ {
    unreadCount: number;
  };
export type GetUnreadMessageCountApiArg = void;
export type GetThreadApiResponse =
  /** status 200 Default Response */ ThreadDetail;
export type GetThreadApiArg = {
  id: string;
};
export type ListMessagesApiResponse = /** status 200 Default Response */ {
  items: Message[];
  nextCursor: string | null;
};
export type ListMessagesApiArg = {
  cursor?: string;
  limit?: number;
  /** Returns later messages, oldest first. 0 starts at the first. */
  afterId?: string;
  beforeId?: string;
  id: string;
};
export type ReserveForBuyerApiResponse =
  /** status 200 Default Response */ ThreadDetail;
export type ReserveForBuyerApiArg = {
  id: string;
};
export type GetPayoutAccountApiResponse =
  /** status 200 `bankLast4` is null until the user finishes onboarding. */ PayoutAccount;
export type GetPayoutAccountApiArg = void;
export type CreateOnboardingLinkApiResponse =
  /** status 201 Default Response */ OnboardingLink;
export type CreateOnboardingLinkApiArg = {
  /** `password` is required to replace existing bank details. */
  onboardingBody: OnboardingBody;
};
export type RefreshPayoutAccountApiResponse =
  /** status 200 `bankLast4` is null until the user finishes onboarding. */ PayoutAccount;
export type RefreshPayoutAccountApiArg = void;
export type CreateWithdrawalApiResponse =
  /** status 201 Default Response */ Withdrawal;
export type CreateWithdrawalApiArg = {
  "idempotency-key": string;
  withdrawalBody: WithdrawalBody;
};
export type MakeOfferApiResponse = /** status 201 Default Response */ Offer;
export type MakeOfferApiArg = {
  body: {
    itemId: string;
    amountMinor: number;
  };
};
export type AcceptOfferApiResponse = /** status 200 Default Response */ Offer;
export type AcceptOfferApiArg = {
  id: string;
};
export type DeclineOfferApiResponse = /** status 200 Default Response */ Offer;
export type DeclineOfferApiArg = {
  id: string;
};
export type CounterOfferApiResponse = /** status 200 Default Response */ Offer;
export type CounterOfferApiArg = {
  id: string;
  body: {
    amountMinor: number;
  };
};
export type ListThreadOffersApiResponse =
  /** status 200 Default Response */ Offer[];
export type ListThreadOffersApiArg = {
  id: string;
};
export type GetOfferQuoteApiResponse =
  /** status 200 Default Response */ OfferQuote;
export type GetOfferQuoteApiArg = {
  amountMinor: number;
  id: string;
};
export type ListOrdersApiResponse = /** status 200 Default Response */ {
  items: Order[];
  nextCursor: string | null;
};
export type ListOrdersApiArg = {
  cursor?: string;
  limit?: number;
  role?: OrderRole;
  /** The seller's unshipped orders, earliest deadline first. */
  filter?: "to_send";
};
export type GetOrderCountsApiResponse =
  /** status 200 Default Response */ OrderCounts;
export type GetOrderCountsApiArg = void;
export type GetOrderApiResponse = /** status 200 Default Response */ Order;
export type GetOrderApiArg = {
  id: string;
};
export type CreateOrderLabelApiResponse =
  /** status 200 Default Response */ Order;
export type CreateOrderLabelApiArg = {
  id: string;
  body: {
    senderAddressId?: string;
  };
};
export type ShipOrderApiResponse = /** status 200 Default Response */ Order;
export type ShipOrderApiArg = {
  id: string;
};
export type ConfirmOrderApiResponse = /** status 200 Default Response */ Order;
export type ConfirmOrderApiArg = {
  id: string;
};
export type CancelOrderApiResponse = /** status 200 Default Response */ Order;
export type CancelOrderApiArg = {
  id: string;
};
export type SaveSearchApiResponse =
  /** status 201 Default Response */ SavedSearch;
export type SaveSearchApiArg = {
  body: {
    query?: string;
    filters: SearchFilters;
  };
};
export type ListSavedSearchesApiResponse = /** status 200 Default Response */ {
  items: SavedSearch[];
  nextCursor: string | null;
};
export type ListSavedSearchesApiArg = {
  cursor?: string;
  limit?: number;
};
export type MarkSavedSearchSeenApiResponse =
  /** status 200 Default Response */ SavedSearch;
export type MarkSavedSearchSeenApiArg = {
  id: string;
};
export type RemoveSavedSearchApiResponse = unknown;
export type RemoveSavedSearchApiArg = {
  id: string;
};
export type ListShowsApiResponse = /** status 200 Default Response */ {
  items: ShowPreview[];
  nextCursor: string | null;
};
export type ListShowsApiArg = {
  cursor?: string;
  limit?: number;
  hostId?: string;
};
export type CreateShowApiResponse = /** status 201 Default Response */ LiveShow;
export type CreateShowApiArg = {
  showBody: ShowBody;
};
export type GetShowApiResponse = /** status 200 Default Response */ LiveShow;
export type GetShowApiArg = {
  id: string;
};
export type GetSharedShowApiResponse =
  /** status 200 Default Response */ LiveShow;
export type GetSharedShowApiArg = {
  shareSlug: string;
};
export type StartShowApiResponse = /** status 200 Default Response */ LiveShow;
export type StartShowApiArg = {
  id: string;
};
export type EndShowApiResponse = /** status 200 Default Response */ LiveShow;
export type EndShowApiArg = {
  id: string;
};
export type PinShowItemApiResponse =
  /** status 200 Default Response */ LiveShow;
export type PinShowItemApiArg = {
  id: string;
  itemId: string;
};
export type UnpinShowItemApiResponse =
  /** status 200 Default Response */ LiveShow;
export type UnpinShowItemApiArg = {
  id: string;
  itemId: string;
};
export type GetShowSummaryApiResponse =
  /** status 200 Default Response */ ShowSummary;
export type GetShowSummaryApiArg = {
  id: string;
};
export type GetShowIngestApiResponse =
  /** status 200 Default Response */ ShowIngest;
export type GetShowIngestApiArg = {
  id: string;
};
export type AuthorizeStreamAccessApiResponse = unknown;
export type AuthorizeStreamAccessApiArg = void;
export type ListShowMessagesApiResponse = /** status 200 Default Response */ {
  items: ShowMessage[];
  nextCursor: string | null;
};
export type ListShowMessagesApiArg = {
  cursor?: string;
  limit?: number;
  id: string;
};
export type SendShowMessageApiResponse =
  /** status 201 Default Response */ ShowMessage;
export type SendShowMessageApiArg = {
  id: string;
  body: {
    text: string;
  };
};
export type DeleteShowMessageApiResponse = unknown;
export type DeleteShowMessageApiArg = {
  id: string;
  messageId: string;
};
export type RemoveShowViewerApiResponse = unknown;
export type RemoveShowViewerApiArg = {
  id: string;
  userId: string;
};
export type GetShowSharePageApiResponse = unknown;
export type GetShowSharePageApiArg = {
  shareSlug: string;
};
export type GetAndroidAppLinksApiResponse = unknown;
export type GetAndroidAppLinksApiArg = void;
export type GetIosUniversalLinksApiResponse = unknown;
export type GetIosUniversalLinksApiArg = void;
export type CreateCheckoutQuoteApiResponse =
  /** status 200 Default Response */ CheckoutQuote;
export type CreateCheckoutQuoteApiArg = {
  body: {
    itemIds: string[];
  };
};
export type StartCheckoutApiResponse =
  | /** status 201 Default Response */ Checkout
  | /** status 202 Default Response */ Checkout;
export type StartCheckoutApiArg = {
  "idempotency-key": string;
  checkoutBody: CheckoutBody;
};
export type GetCheckoutApiResponse =
  /** status 200 Default Response */ Checkout;
export type GetCheckoutApiArg = {
  id: string;
};
export type CancelCheckoutApiResponse =
  /** status 200 Default Response */ Checkout;
export type CancelCheckoutApiArg = {
  id: string;
};
export type GetSellerBundleDiscountsApiResponse =
  /** status 200 Default Response */ BundleDiscounts;
export type GetSellerBundleDiscountsApiArg = {
  id: string;
};
export type GetOwnBundleDiscountsApiResponse =
  /** status 200 Default Response */ BundleDiscounts;
export type GetOwnBundleDiscountsApiArg = void;
export type ReplaceBundleDiscountsApiResponse =
  /** status 200 Default Response */ BundleDiscounts;
export type ReplaceBundleDiscountsApiArg = {
  bundleDiscounts: BundleDiscounts;
};
export type OpenClaimApiResponse = /** status 201 Default Response */ Claim;
export type OpenClaimApiArg = {
  id: string;
  claimBody: ClaimBody;
};
export type GetClaimApiResponse = /** status 200 Default Response */ Claim;
export type GetClaimApiArg = {
  id: string;
};
export type RespondToClaimApiResponse =
  /** status 200 Default Response */ Claim;
export type RespondToClaimApiArg = {
  id: string;
  claimResponseBody: ClaimResponseBody;
};
export type WithdrawClaimApiResponse = /** status 200 Default Response */ Claim;
export type WithdrawClaimApiArg = {
  id: string;
};
export type DecideClaimApiResponse = /** status 200 Default Response */ Claim;
export type DecideClaimApiArg = {
  id: string;
  claimDecisionBody: ClaimDecisionBody;
};
export type ListOpenClaimsApiResponse = /** status 200 Default Response */ {
  items: Claim[];
  nextCursor: string | null;
};
export type ListOpenClaimsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateReviewApiResponse = /** status 201 Default Response */ Review;
export type CreateReviewApiArg = {
  id: string;
  reviewBody: ReviewBody;
};
export type ListUserReviewsApiResponse = /** status 200 Default Response */ {
  items: Review[];
  nextCursor: string | null;
};
export type ListUserReviewsApiArg = {
  cursor?: string;
  limit?: number;
  id: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportBody: ReportBody;
};
export type ListOpenCasesApiResponse = /** status 200 Default Response */ {
  items: CaseSummary[];
  nextCursor: string | null;
};
export type ListOpenCasesApiArg = {
  cursor?: string;
  limit?: number;
  queue: CaseQueue;
};
export type GetCaseApiResponse = /** status 200 Default Response */ ReportCase;
export type GetCaseApiArg = {
  id: string;
};
export type DecideCaseApiResponse =
  /** status 200 Default Response */ ReportCase;
export type DecideCaseApiArg = {
  id: string;
  caseDecisionBody: CaseDecisionBody;
};
export type ListVerificationCasesApiResponse =
  /** status 200 Default Response */ {
    items: VerificationCase[];
    nextCursor: string | null;
  };
export type ListVerificationCasesApiArg = {
  cursor?: string;
  limit?: number;
};
export type DecideVerificationApiResponse = unknown;
export type DecideVerificationApiArg = {
  id: string;
  verificationDecisionBody: VerificationDecisionBody;
};
export type GetQueueCountsApiResponse =
  /** status 200 The open cases that the calling moderator may decide. */ QueueCounts;
export type GetQueueCountsApiArg = void;
export type ListOpenFlagsApiResponse = /** status 200 Default Response */ {
  items: ModeratorFlag[];
  nextCursor: string | null;
};
export type ListOpenFlagsApiArg = {
  cursor?: string;
  limit?: number;
};
export type ResolveFlagApiResponse = unknown;
export type ResolveFlagApiArg = {
  id: string;
  reasonBody: ReasonBody;
};
export type ListSuspensionsApiResponse = /** status 200 Default Response */ {
  items: Suspension[];
  nextCursor: string | null;
};
export type ListSuspensionsApiArg = {
  cursor?: string;
  limit?: number;
};
export type LiftSuspensionApiResponse = unknown;
export type LiftSuspensionApiArg = {
  id: string;
  reasonBody: ReasonBody;
};
export type EndShowAsModeratorApiResponse = unknown;
export type EndShowAsModeratorApiArg = {
  id: string;
  reasonBody: ReasonBody;
};
export type ListAuditEntriesApiResponse = /** status 200 Default Response */ {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type ListAuditEntriesApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetDeletionPreviewApiResponse =
  /** status 200 Default Response */ DeletionPreview;
export type GetDeletionPreviewApiArg = void;
export type DeleteSuspendedAccountApiResponse = unknown;
export type DeleteSuspendedAccountApiArg = {
  body: {
    email?: string;
    username?: string;
    password: string;
  };
};
export type GetAccountDeletionPageApiResponse = unknown;
export type GetAccountDeletionPageApiArg = void;
export type CreateDataExportApiResponse = /** status 201 Default Response */ {
  url: string;
  fileName: string;
};
export type CreateDataExportApiArg = void;
export type ExportSuspendedAccountApiResponse =
  /** status 201 Default Response */ {
    url: string;
    fileName: string;
  };
export type ExportSuspendedAccountApiArg = {
  body: {
    email?: string;
    username?: string;
    password: string;
  };
};
export type DownloadDataExportApiResponse = unknown;
export type DownloadDataExportApiArg = {
  expires?: number;
  signature?: string;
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
export type NotificationTopic =
  "messages" | "price_drops" | "saved_searches" | "shows";
export type NotificationPreferences = {
  mutedPushTopics: NotificationTopic[];
  mutedEmailTopics: NotificationTopic[];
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
export type Device = {
  id: string;
  name: string | null;
  isCurrent: boolean;
  signedInAt: string;
  lastUsedAt: string;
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
export type Measurements = {
  pitToPitMm?: number;
  lengthMm?: number;
  waistMm?: number;
  insideLegMm?: number;
};
export type ParcelSize = "small" | "medium" | "large";
export type DisplayStatus =
  "active" | "paused" | "reserved" | "sold" | "removed";
export type ItemAction =
  | "buy"
  | "resume_checkout"
  | "offer"
  | "message"
  | "edit"
  | "reserve"
  | "unreserve"
  | "delete";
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
  measurements: Measurements | null;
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
  shareUrl: string;
  /** The item's order, for its buyer and seller alone. */
  orderId: string | null;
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
  measurements?: Measurements | null;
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
  measurements: Measurements | null;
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
export type SearchPage = {
  items: Item[];
  nextCursor: string | null;
  /** What was searched for in place of a typo. */
  correctedQuery: string | null;
};
export type SearchSort = "relevance" | "newest" | "price_asc" | "price_desc";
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
  measurements?: Measurements | null;
};
export type InventorySummary = {
  activeCount: number;
  reservedCount: number;
  soldCount: number;
  listingsPaused: boolean;
};
export type PriceChange = {
  itemIds: string[];
  priceMinor?: number;
  discountPercent?: number;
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
export type Wallet = {
  availableMinor: number;
  pendingMinor: number;
};
export type WalletTransactionStatus =
  | "sale_pending"
  | "sale_released"
  | "sale_refunded"
  | "withdrawal_pending"
  | "withdrawal_paid"
  | "withdrawal_failed";
export type WalletTransaction = {
  id: string;
  status: WalletTransactionStatus;
  /** Always positive. */
  amountMinor: number;
  title: string;
  photo: Photo | null;
  orderId: string | null;
  createdAt: string;
};
export type StatementLink = {
  /** Signed, and valid for 15 to 30 minutes. */
  url: string;
};
export type IdentityStatus =
  "not_started" | "processing" | "in_review" | "passed" | "failed";
export type IdentityState = {
  status: IdentityStatus;
  reason: string | null;
};
export type ResultCount = {
  count: number;
  isCapped: boolean;
};
export type SearchFilters = {
  query?: string;
  category?: Category[];
  brand?: string[];
  size?: string[];
  condition?: Condition[];
  itemType?: string[];
  colour?: string[];
  material?: string[];
  style?: string[];
  department?: string[];
  excludedBrand?: string[];
  excludedItemType?: string[];
  excludedColour?: string[];
  excludedMaterial?: string[];
  minPriceMinor?: number;
  maxPriceMinor?: number;
  clothingSize?: string[];
  shoeSize?: string[];
  pitToPitMm?: number;
  waistMm?: number;
  insideLegMm?: number;
};
export type QueryInterpretation = {
  filters: SearchFilters;
  suggestedItemTypes: string[];
};
export type ListingSuggestion = {
  category?: Category;
  itemType?: string;
  brand?: string;
  size?: string;
  colour?: string;
  material?: string;
  department?: string;
  parcelSize?: ParcelSize;
};
export type FitProfile = {
  sizePreferences: {
    clothing: string[];
    shoes: string[];
  };
  referenceMeasurements: {
    top: Measurements | null;
    trousers: Measurements | null;
  };
};
export type Message = {
  id: string;
  threadId: string;
  previousId: string | null;
  kind: "user" | "offer" | "system" | "removed";
  senderId: string | null;
  clientMessageId: string | null;
  text: string | null;
  photo: Photo | null;
  photoUrl: string | null;
  offerId: string | null;
  orderId: string | null;
  hasPaymentWarning: boolean;
  createdAt: string;
};
export type ThreadAction =
  "message" | "buy" | "resume_checkout" | "offer" | "reserve" | "unreserve";
export type ThreadDetail = {
  id: string;
  itemId: string;
  buyerId: string;
  sellerId: string;
  item: Item;
  otherUser: User;
  lastMessage: Message | null;
  lastMessageAt: string | null;
  unreadCount: number;
  orderId: string | null;
  otherUserLastReadId: string | null;
  otherUserReadAt: string | null;
  isReservedForBuyer: boolean;
  /** Why no message can be sent, for display. */
  readOnlyReason: string | null;
  availableActions: ThreadAction[];
};
export type ChatThread = {
  id: string;
  itemId: string;
  buyerId: string;
  sellerId: string;
  item: Item;
  otherUser: User;
  lastMessage: Message | null;
  lastMessageAt: string | null;
  unreadCount: number;
};
export type PayoutAccount = {
  bankLast4: string | null;
};
export type OnboardingLink = {
  url: string;
};
export type OnboardingBody = {
  password?: string;
};
export type Withdrawal = {
  id: string;
  amountMinor: number;
  status: "pending" | "paid" | "failed";
  createdAt: string;
};
export type WithdrawalBody = {
  amountMinor: number;
  password: string;
};
export type OfferStatus =
  | "pending"
  | "accepted"
  | "declined"
  | "replaced"
  | "used"
  | "expired"
  | "unavailable";
export type OfferAction = "accept" | "decline" | "counter" | "buy";
export type Offer = {
  id: string;
  threadId: string;
  itemId: string;
  buyerId: string;
  sellerId: string;
  authorId: string;
  amountMinor: number;
  listPriceMinor: number;
  totalMinor: number;
  status: OfferStatus;
  availableActions: OfferAction[];
  expiresAt: string;
  createdAt: string;
};
export type OfferQuote = {
  itemMinor: number;
  shippingMinor: number;
  protectionMinor: number;
  totalMinor: number;
};
export type OrderStatus =
  | "paid"
  | "label_created"
  | "shipped"
  | "delivered"
  | "completed"
  | "disputed"
  | "refunded"
  | "cancelled";
export type OrderLine = {
  itemId: string;
  /** Before the bundle discount. */
  priceMinor: number;
  title: string;
  description: string;
  brand: string | null;
  size: string | null;
  condition: Condition | null;
  photos: Photo[];
};
export type OrderEvent = {
  type:
    | "paid"
    | "label_created"
    | "seller_shipped"
    | "courier_scanned"
    | "courier_delivered"
    | "buyer_confirmed"
    | "buyer_cancelled"
    | "seller_cancelled"
    | "shipping_deadline_passed"
    | "delivery_deadline_passed"
    | "confirmation_deadline_passed"
    | "claim_opened"
    | "claim_withdrawn"
    | "claim_refunded"
    | "claim_released";
  status: OrderStatus;
  createdAt: string;
};
export type TrackingEvent = {
  type: "scanned" | "delivered";
  occurredAt: string;
};
export type OrderRole = "buyer" | "seller";
export type PostalAddress = {
  fullName: string;
  line1: string;
  line2: string | null;
  city: string;
  postcode: string;
};
export type NextStep = {
  title: string;
  body: string;
  deadlineAt: string | null;
  /** The part of `body` that is the deadline. */
  deadlineText: string | null;
};
export type OrderAction =
  | "get_label"
  | "open_label"
  | "ship"
  | "cancel"
  | "confirm"
  | "report_problem"
  | "view_claim"
  | "review";
export type ClaimReason = "not_arrived" | "not_as_described" | "damaged";
export type OrderReview = {
  id: string;
  authorId: string;
  stars: number;
  text: string;
  createdAt: string;
};
export type Order = {
  id: string;
  itemId: string;
  buyerId: string;
  sellerId: string;
  status: OrderStatus;
  /** After the bundle discount. */
  itemMinor: number;
  discountMinor: number;
  shippingMinor: number;
  protectionMinor: number;
  totalMinor: number;
  parcelSize: ParcelSize;
  trackingNo: string | null;
  paidAt: string;
  shippedAt: string | null;
  deliveredAt: string | null;
  completedAt: string | null;
  refundStatus: ("pending" | "succeeded" | null) | null;
  items: OrderLine[];
  events: OrderEvent[];
  trackingEvents: TrackingEvent[];
  paymentIntentId: string;
  role: OrderRole;
  otherParty: User;
  threadId: string | null;
  deliveryAddress: PostalAddress | null;
  senderAddress: PostalAddress | null;
  labelUrl: string | null;
  /** The steps of the timeline that are still to come. */
  remainingStatuses: OrderStatus[];
  nextStep: NextStep;
  isActionNeeded: boolean;
  availableActions: OrderAction[];
  availableClaimReasons: ClaimReason[];
  reviews: OrderReview[];
};
export type OrderCounts = {
  actionNeededCount: number;
  buyerActionNeededCount: number;
  sellerActionNeededCount: number;
  toSendCount: number;
};
export type SavedSearch = {
  id: string;
  userId: string;
  title: string;
  query: string | null;
  filters: SearchFilters;
  newItemCount: number;
  lastNotifiedAt: string | null;
  createdAt: string;
};
export type ShowPreview = {
  id: string;
  hostId: string;
  host: User;
  title: string;
  status: "scheduled" | "live" | "ended";
  coverPhoto: Photo | null;
  itemCount: number;
  viewerCount: number;
  scheduledAt: string | null;
  startedAt: string | null;
};
export type ShowEndReason = "host" | "moderator" | "timeout";
export type LiveShow = {
  id: string;
  hostId: string;
  host: User;
  title: string;
  status: "scheduled" | "live" | "ended";
  coverPhoto: Photo | null;
  itemCount: number;
  viewerCount: number;
  scheduledAt: string | null;
  startedAt: string | null;
  /** Plays while the show is live. */
  playbackUrl: string;
  shareSlug: string;
  shareUrl: string;
  items: Item[];
  pinnedItemIds: string[];
  endedAt: string | null;
  endReason: ShowEndReason | null;
  /** The host removed the caller, or one has blocked the other. */
  isViewerExcluded: boolean;
};
export type ShowBody = {
  title: string;
  itemIds: string[];
  isAdultConfirmed: boolean;
  scheduledAt?: string;
};
export type ShowSummary = {
  durationSeconds: number;
  totalViewerCount: number;
  peakViewerCount: number;
  messageCount: number;
  soldItemCount: number;
  salesMinor: number;
};
export type ShowIngest = {
  url: string;
  streamKey: string;
};
export type ShowMessage = {
  id: string;
  showId: string;
  sender: User;
  text: string;
  createdAt: string;
};
export type QuoteLine = {
  itemId: string;
  title: string;
  brand: string | null;
  size: string | null;
  photos: Photo[];
  listedPriceMinor: number;
  /** Below the listed price when an accepted offer applies. */
  priceMinor: number;
};
export type CheckoutStatus =
  "processing" | "requires_action" | "succeeded" | "failed" | "cancelled";
export type Checkout = {
  id: string;
  status: CheckoutStatus;
  orderId: string | null;
  actionUrl: string | null;
  /** Why it failed or was cancelled. */
  failureMessage: string | null;
  itemIds: string[];
  totalMinor: number;
  expiresAt: string;
};
export type CheckoutQuote = {
  /** After the bundle discount. */
  itemMinor: number;
  discountMinor: number;
  shippingMinor: number;
  protectionMinor: number;
  totalMinor: number;
  parcelSize: ParcelSize;
  /** The sum of the lines. */
  subtotalMinor: number;
  discountPercent: number;
  /** The total of buying each item in an order of its own. */
  separateTotalMinor: number;
  savingMinor: number;
  items: QuoteLine[];
  seller: User;
  openCheckout: Checkout | null;
};
export type CheckoutBody = {
  itemIds: string[];
  addressId: string;
  cardId: string;
  expectedTotalMinor: number;
};
export type BundleDiscount = {
  minItemCount: 2 | 3 | 5;
  percent: number;
};
export type BundleDiscounts = {
  discounts: BundleDiscount[];
};
export type ClaimStatus = "open" | "resolved_refund" | "resolved_release";
export type OrderRecord = {
  id: string;
  itemId: string;
  buyerId: string;
  sellerId: string;
  status: OrderStatus;
  /** After the bundle discount. */
  itemMinor: number;
  discountMinor: number;
  shippingMinor: number;
  protectionMinor: number;
  totalMinor: number;
  parcelSize: ParcelSize;
  trackingNo: string | null;
  paidAt: string;
  shippedAt: string | null;
  deliveredAt: string | null;
  completedAt: string | null;
  refundStatus: ("pending" | "succeeded" | null) | null;
  items: OrderLine[];
  events: OrderEvent[];
  trackingEvents: TrackingEvent[];
};
export type ClaimAction = "respond" | "withdraw" | "decide";
export type Claim = {
  id: string;
  orderId: string;
  status: ClaimStatus;
  reason: ClaimReason;
  details: string;
  photos: string[];
  /** The same photos as `photos`, in every size. */
  evidencePhotos: Photo[];
  /** Opened by the delivery deadline instead of the buyer. */
  isAutomatic: boolean;
  createdAt: string;
  response: {
    text: string;
    evidencePhotos: Photo[];
    createdAt: string;
  } | null;
  decision: {
    outcome: "refund" | "release" | "withdrawn";
    reason: string | null;
    createdAt: string;
  } | null;
  order: OrderRecord;
  buyer: User;
  seller: User;
  role: "buyer" | "seller" | "moderator";
  availableActions: ClaimAction[];
};
export type ClaimBody = {
  reason: ClaimReason;
  details: string;
  photos?: string[];
};
export type ClaimResponseBody = {
  text: string;
  photos?: string[];
};
export type ClaimDecisionBody = {
  outcome: "refund" | "release";
  reason: string;
};
export type Review = {
  id: string;
  orderId: string;
  authorId: string;
  subjectId: string;
  stars: number;
  text: string;
  createdAt: string;
  author: User;
  authorRole: OrderRole;
};
export type ReviewBody = {
  stars: number;
  text?: string;
};
export type ReportTargetType =
  "item" | "user" | "review" | "message" | "show" | "show_message";
export type ReportReason =
  | "scam"
  | "counterfeit"
  | "prohibited_item"
  | "misleading"
  | "harassment"
  | "inappropriate"
  | "spam"
  | "underage"
  | "other";
export type ReportBody = {
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  details?: string;
};
export type Evidence = {
  title?: string;
  brand?: string;
  text?: string;
  priceMinor?: number;
  stars?: number;
  photos: Photo[];
  precedingMessages?: {
    isByAuthor: boolean;
    text: string;
  }[];
};
export type CaseSummary = {
  id: string;
  targetType: ReportTargetType;
  targetId: string;
  author: User;
  reason: ReportReason;
  evidence: Evidence;
  reportCount: number;
  isShowLive: boolean;
  createdAt: string;
};
export type CaseQueue = "shows" | "listings" | "other";
export type Report = {
  id: string;
  reporter: User;
  reason: ReportReason;
  details: string;
  changedEvidence: Evidence | null;
  createdAt: string;
};
export type CaseAction = "dismiss" | "remove" | "suspend";
export type ReportCase = {
  id: string;
  targetType: ReportTargetType;
  targetId: string;
  author: User;
  reason: ReportReason;
  evidence: Evidence;
  reportCount: number;
  isShowLive: boolean;
  createdAt: string;
  reports: Report[];
  isTargetVisible: boolean;
  isAuthorSuspended: boolean;
  /** Other cases that were decided against the author. */
  upheldCaseCount: number;
  decision: {
    action: CaseAction;
    reason: string;
    createdAt: string;
  } | null;
  availableActions: CaseAction[];
};
export type CaseDecisionBody = {
  action: CaseAction;
  reason: string;
};
export type VerificationCase = {
  id: string;
  user: User;
  reason: string | null;
  previousFailureCount: number;
  createdAt: string;
};
export type VerificationDecisionBody = {
  outcome: "approve" | "reject";
  reason: string;
};
export type QueueCounts = {
  claims: number;
  verifications: number;
  shows: number;
  listings: number;
  other: number;
  flags: number;
};
export type ModeratorFlag = {
  id: string;
  type: string;
  description: string;
  /** The flagged user, or the order's buyer and seller. */
  users: User[];
  order: {
    title: string;
    totalMinor: number;
    paymentIntentId: string;
    trackingNo: string | null;
  } | null;
  createdAt: string;
};
export type ReasonBody = {
  reason: string;
};
export type Suspension = {
  id: string;
  user: User;
  reason: string;
  createdAt: string;
};
export type AuditEntry = {
  id: string;
  moderator: User;
  action: string;
  subjectType: string;
  subjectId: string;
  subjectTitle: string | null;
  affectedUser: User | null;
  reason: string;
  createdAt: string;
};
export type DeletionBlocker = {
  type: "order" | "checkout";
  id: string;
  role: "buyer" | "seller";
  title: string;
  itemIds: string[];
};
export type DeletionPreview = {
  blockers: DeletionBlocker[];
  availableMinor: number;
  payoutReady: boolean;
};
export const {
  useGetHealthQuery,
  useUploadPhotoMutation,
  useDownloadMediaQuery,
  useGetAccountQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferenceMutation,
  useGetUserQuery,
  useListNotificationsQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
  useGetAppLinkPageQuery,
  useSignUpMutation,
  useSignInMutation,
  useSignOutMutation,
  useRequestEmailVerificationMutation,
  useVerifyEmailMutation,
  useChangeEmailMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useChangePasswordMutation,
  useListDevicesQuery,
  useSignOutOtherDevicesMutation,
  useSignOutDeviceMutation,
  useListAddressesQuery,
  useCreateAddressMutation,
  useReplaceAddressMutation,
  useRemoveAddressMutation,
  usePublishItemMutation,
  useSearchItemsQuery,
  useGetItemQuery,
  useEditItemMutation,
  useRemoveItemMutation,
  useReserveItemMutation,
  useUnreserveItemMutation,
  useListSellerItemsQuery,
  useGetInventorySummaryQuery,
  useSetListingsPausedMutation,
  useChangeItemPricesMutation,
  useRemoveItemsMutation,
  useRelistItemMutation,
  useGetListingOptionsQuery,
  useGetPriceGuidanceQuery,
  useGetItemSharePageQuery,
  useListCardsQuery,
  useStartCardSetupMutation,
  useCompleteCardSetupMutation,
  useRemoveCardMutation,
  useGetWalletQuery,
  useListWalletTransactionsQuery,
  useCreateStatementLinkMutation,
  useDownloadStatementQuery,
  useGetIdentityStateQuery,
  useStartVerificationMutation,
  useRefreshIdentityStateMutation,
  useListBlockedUsersQuery,
  useGetBlockStatusQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useCountSearchResultsQuery,
  useListSizeMatchesQuery,
  useListSearchSuggestionsQuery,
  useInterpretQueryMutation,
  useSuggestListingDetailsMutation,
  useGetPersonalizedFeedQuery,
  useGetFollowingFeedQuery,
  useGetRelatedItemsQuery,
  useAddFavouriteMutation,
  useRemoveFavouriteMutation,
  useListFavouritesQuery,
  useListFavouriteIdsQuery,
  useFollowUserMutation,
  useUnfollowUserMutation,
  useListFollowedUsersQuery,
  useListFollowedIdsQuery,
  useGetFitProfileQuery,
  useReplaceFitProfileMutation,
  useOpenItemThreadMutation,
  useListThreadsQuery,
  useOpenOrderThreadMutation,
  useGetUnreadMessageCountQuery,
  useGetThreadQuery,
  useListMessagesQuery,
  useReserveForBuyerMutation,
  useGetPayoutAccountQuery,
  useCreateOnboardingLinkMutation,
  useRefreshPayoutAccountMutation,
  useCreateWithdrawalMutation,
  useMakeOfferMutation,
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  useCounterOfferMutation,
  useListThreadOffersQuery,
  useGetOfferQuoteQuery,
  useListOrdersQuery,
  useGetOrderCountsQuery,
  useGetOrderQuery,
  useCreateOrderLabelMutation,
  useShipOrderMutation,
  useConfirmOrderMutation,
  useCancelOrderMutation,
  useSaveSearchMutation,
  useListSavedSearchesQuery,
  useMarkSavedSearchSeenMutation,
  useRemoveSavedSearchMutation,
  useListShowsQuery,
  useCreateShowMutation,
  useGetShowQuery,
  useGetSharedShowQuery,
  useStartShowMutation,
  useEndShowMutation,
  usePinShowItemMutation,
  useUnpinShowItemMutation,
  useGetShowSummaryQuery,
  useGetShowIngestQuery,
  useAuthorizeStreamAccessMutation,
  useListShowMessagesQuery,
  useSendShowMessageMutation,
  useDeleteShowMessageMutation,
  useRemoveShowViewerMutation,
  useGetShowSharePageQuery,
  useGetAndroidAppLinksQuery,
  useGetIosUniversalLinksQuery,
  useCreateCheckoutQuoteMutation,
  useStartCheckoutMutation,
  useGetCheckoutQuery,
  useCancelCheckoutMutation,
  useGetSellerBundleDiscountsQuery,
  useGetOwnBundleDiscountsQuery,
  useReplaceBundleDiscountsMutation,
  useOpenClaimMutation,
  useGetClaimQuery,
  useRespondToClaimMutation,
  useWithdrawClaimMutation,
  useDecideClaimMutation,
  useListOpenClaimsQuery,
  useCreateReviewMutation,
  useListUserReviewsQuery,
  useCreateReportMutation,
  useListOpenCasesQuery,
  useGetCaseQuery,
  useDecideCaseMutation,
  useListVerificationCasesQuery,
  useDecideVerificationMutation,
  useGetQueueCountsQuery,
  useListOpenFlagsQuery,
  useResolveFlagMutation,
  useListSuspensionsQuery,
  useLiftSuspensionMutation,
  useEndShowAsModeratorMutation,
  useListAuditEntriesQuery,
  useGetDeletionPreviewQuery,
  useDeleteSuspendedAccountMutation,
  useGetAccountDeletionPageQuery,
  useCreateDataExportMutation,
  useExportSuspendedAccountMutation,
  useDownloadDataExportQuery,
} = injectedRtkApi;
