import com.facebook.react.modules.network.CookieJarContainer
import com.facebook.react.modules.network.OkHttpClientProvider
import okhttp3.CookieJar

// React Native and Expo cast the client's jar to a container and put a real jar in it.
private object NoCookies : CookieJarContainer, CookieJar by CookieJar.NO_COOKIES {
  override fun setCookieJar(cookieJar: CookieJar) = Unit

  override fun removeCookieJar() = Unit
}

// A builder made without a Context has no disk cache.
private fun makeHttpAnonymous() {
  OkHttpClientProvider.setOkHttpClientFactory {
    OkHttpClientProvider.createClientBuilder().cookieJar(NoCookies).followRedirects(false).build()
  }
}
